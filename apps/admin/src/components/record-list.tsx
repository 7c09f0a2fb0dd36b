import { Button, Card, Stack, Typography } from '@mui/material';
import { Inbox, Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  type DataTableProps,
  List,
  type ListProps,
  SearchInput,
  useGetResourceLabel,
  useResourceDefinition,
  useTranslate,
} from 'react-admin';
import { Link } from 'react-router-dom';

import { FocusableRows } from './focusable-rows';
import { RECORD_LIST_STYLE } from './record-list-style';

interface RecordListProps
  extends Omit<ListProps, 'filters' | 'empty'>, Pick<DataTableProps, 'rowClick' | 'expand'> {
  /** Explains the page, above the list. */
  description?: string;
  /** The default is "No <page label> yet". */
  emptyText?: string;
  /** Shown beside the search box. */
  filters?: ReactElement[];
}

const SEARCH_INPUT = (
  <SearchInput key="q" source="q" alwaysOn slotProps={{ htmlInput: { 'aria-label': 'Search' } }} />
);

/** A paginated, searchable table. Its children are `ListColumn` elements. */
export function RecordList({
  description,
  emptyText,
  filters = [],
  rowClick,
  expand,
  children,
  ...props
}: RecordListProps): ReactNode {
  return (
    <>
      {description && (
        <Typography color="textSecondary" sx={{ mt: 0.5 }}>
          {description}
        </Typography>
      )}
      <List
        actions={<CreateLink />}
        empty={<EmptyList text={emptyText} />}
        exporter={false}
        filters={[SEARCH_INPUT, ...filters]}
        perPage={25}
        sx={RECORD_LIST_STYLE}
        {...props}
      >
        <DataTable
          body={rowClick === false || expand ? undefined : FocusableRows}
          bulkActionButtons={false}
          rowClick={rowClick}
          expand={expand}
          size="medium"
        >
          {children}
        </DataTable>
      </List>
    </>
  );
}

/** On a phone, react-admin's `CreateButton` has no text and floats over the rows. */
function CreateLink(): ReactNode {
  const { name, hasCreate } = useResourceDefinition();
  const translate = useTranslate();
  if (!hasCreate) return null;
  return (
    <Button
      component={Link}
      to={`/${name}/create`}
      variant="contained"
      startIcon={<Plus size={16} />}
    >
      {translate(`resources.${name}.action.create`)}
    </Button>
  );
}

function EmptyList({ text }: { text?: string }): ReactNode {
  const pageLabel = useGetResourceLabel()(useResourceDefinition().name);
  return (
    <Card sx={{ mt: 2, px: 2, py: 5 }}>
      <Stack sx={{ alignItems: 'center', gap: 2, color: 'text.secondary', textAlign: 'center' }}>
        <Inbox size={40} strokeWidth={1.5} />
        <Typography>{text ?? `No ${pageLabel.toLowerCase()} yet.`}</Typography>
        <CreateLink />
      </Stack>
    </Card>
  );
}
