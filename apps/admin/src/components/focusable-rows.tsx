import type { KeyboardEvent, ReactNode } from 'react';
import {
  DataTableBody,
  type DataTableBodyProps,
  DataTableRow,
  type DataTableRowProps,
} from 'react-admin';

/** A `DataTable` body whose rows also open with Enter. By default only a pointer opens them. */
export function FocusableRows(props: DataTableBodyProps): ReactNode {
  return <DataTableBody {...props} row={FocusableRow} />;
}

function FocusableRow(props: DataTableRowProps): ReactNode {
  return (
    <DataTableRow
      {...props}
      tabIndex={0}
      onKeyDown={clickOnEnter}
      sx={{ '&:focus-visible': { outline: '2px solid', outlineOffset: -2 } }}
    />
  );
}

function clickOnEnter({ key, target, currentTarget }: KeyboardEvent<HTMLElement>): void {
  if (key === 'Enter' && target === currentTarget) currentTarget.click();
}
