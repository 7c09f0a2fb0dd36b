import { Button } from '@mui/material';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  SimpleFormIterator,
  type SimpleFormIteratorProps,
  useSimpleFormIterator,
  useSimpleFormIteratorItem,
} from 'react-admin';

import { ItemAction, MoveActions } from './item-actions';

const ITERATOR_STYLE = {
  '& .RaSimpleFormIterator-line': { alignItems: 'center', columnGap: 1, py: 0.5 },
  '& .RaSimpleFormIterator-form': { alignItems: { sm: 'center' }, rowGap: 0 },
  // By default only a hover shows these buttons, which hides them from the keyboard.
  '& .RaSimpleFormIterator-action': { visibility: 'visible', flexShrink: 0 },
};

interface ItemIteratorProps extends Pick<SimpleFormIteratorProps, 'children'> {
  /** Without it, the list has no button that adds an item. */
  addLabel?: string;
}

/** The items of an `ArrayInput`, with the same buttons as the bouts of an event. */
export function ItemIterator({ addLabel, children }: ItemIteratorProps): ReactNode {
  return (
    <SimpleFormIterator
      inline
      disableAdd={!addLabel}
      disableClear
      addButton={<AddButton>{addLabel}</AddButton>}
      reOrderButtons={<ReorderButtons />}
      removeButton={<RemoveButton />}
      sx={ITERATOR_STYLE}
    >
      {children}
    </SimpleFormIterator>
  );
}

function AddButton({ children }: { children: ReactNode }): ReactNode {
  const { add } = useSimpleFormIterator();
  return (
    <Button startIcon={<Plus size={16} />} onClick={() => add()}>
      {children}
    </Button>
  );
}

function ReorderButtons(): ReactNode {
  const { index, total, reOrder } = useSimpleFormIteratorItem();
  return <MoveActions index={index} itemCount={total} onMove={reOrder} />;
}

function RemoveButton(): ReactNode {
  const { remove } = useSimpleFormIteratorItem();
  return <ItemAction label="Remove" icon={Trash2} onClick={() => remove()} />;
}
