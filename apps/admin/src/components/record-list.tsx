import type { ReactElement, ReactNode } from 'react';
import { DataTable, type DataTableProps, List, type ListProps, SearchInput } from 'react-admin';

interface RecordListProps
  extends Omit<ListProps, 'filters'>, Pick<DataTableProps, 'rowClick' | 'expand'> {
  /** Shown beside the search box. */
  filters?: ReactElement[];
}

/** A paginated, searchable table. Its children are `DataTable.Col` elements. */
export function RecordList({
  filters = [],
  rowClick,
  expand,
  children,
  ...props
}: RecordListProps): ReactNode {
  const searchInput = (
    <SearchInput
      key="q"
      source="q"
      alwaysOn
      slotProps={{ htmlInput: { 'aria-label': 'Search' } }}
    />
  );
  return (
    <List exporter={false} perPage={25} {...props} filters={[searchInput, ...filters]}>
      <DataTable bulkActionButtons={false} rowClick={rowClick} expand={expand} size="medium">
        {children}
      </DataTable>
    </List>
  );
}
