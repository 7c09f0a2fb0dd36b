import { IconButton, type IconButtonProps } from '@mui/material';
import { ArrowDown, ArrowUp, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { ignoreRepeatedClicks } from './ignore-repeated-clicks';

interface ItemActionProps extends IconButtonProps {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
}

export function ItemAction({ label, icon: Icon, onClick, ...props }: ItemActionProps): ReactNode {
  return (
    <IconButton aria-label={label} title={label} onClick={ignoreRepeatedClicks(onClick)} {...props}>
      <Icon size={18} />
    </IconButton>
  );
}

interface MoveActionsProps {
  index: number;
  itemCount: number;
  onMove: (newIndex: number) => void;
}

export function MoveActions({ index, itemCount, onMove }: MoveActionsProps): ReactNode {
  return (
    <>
      <ItemAction
        label="Move up"
        icon={ArrowUp}
        disabled={index === 0}
        onClick={() => onMove(index - 1)}
      />
      <ItemAction
        label="Move down"
        icon={ArrowDown}
        disabled={index === itemCount - 1}
        onClick={() => onMove(index + 1)}
      />
    </>
  );
}
