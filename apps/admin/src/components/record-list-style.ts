import type { SxProps } from '@mui/material';

/** Turns each row into a block of labelled values, and the header into a row of sort buttons. */
const NARROW_TABLE_STYLE = {
  '& table, & thead, & tbody': { display: 'block' },
  '& tr': {
    display: 'flex',
    flexWrap: 'wrap',
    gap: '8px 20px',
    p: 1.5,
    borderBottom: 1,
    borderColor: 'divider',
  },
  '& tbody tr:last-child': { border: 0 },
  '& tr .MuiTableCell-root': {
    position: 'static',
    minWidth: 0,
    p: 0,
    border: 0,
    textAlign: 'left',
    overflowWrap: 'anywhere',
  },
  '& th:not(:has([role=button])), & td:empty, & tr:has(.MuiCollapse-hidden)': { display: 'none' },
  '& td[data-label]:first-of-type': { width: '100%', fontSize: '1rem', fontWeight: 600 },
  '& td:has(button)': { alignSelf: 'center' },
  '& td:not(:first-of-type, :has(button))::before': {
    content: 'attr(data-label)',
    display: 'block',
    typography: 'caption',
    color: 'text.secondary',
  },
};

export const RECORD_LIST_STYLE: SxProps = {
  '& .RaList-main': { minWidth: 0 },
  '& .RaList-actions': {
    flexFlow: 'row wrap',
    justifyContent: 'start',
    alignItems: 'center',
    my: 1,
    gap: 1,
    bgcolor: 'transparent',
  },
  '& .RaList-actions form': { flex: '1 1 22rem', minWidth: 0, minHeight: 0, p: 0, columnGap: 1 },
  '& .filter-field': { flex: '1 1 8.5rem', minWidth: 0, maxWidth: { sm: '13rem' } },
  '& .RaList-actions > span, & .RaFilterFormInput-spacer, & .RaFilterForm-clearFix': {
    display: 'none',
  },
  '& .RaList-content': { overflowX: 'auto', containerType: 'inline-size' },
  '& td': { py: 1.25 },
  '& td time, & td button': { whiteSpace: { md: 'nowrap' } },
  '& tbody tr:last-child td': { borderBottom: 0 },
  '@container (max-width: 46rem)': NARROW_TABLE_STYLE,
};
