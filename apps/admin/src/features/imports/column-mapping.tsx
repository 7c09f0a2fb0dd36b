import {
  type DateOrder,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
} from '@combat/contract/admin';
import {
  Box,
  MenuItem,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  TextField,
} from '@mui/material';
import { capitalize, lowerCase } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SectionCard } from '../../components/section-card';

const FIELD_LABELS: Partial<Record<ImportField, string>> = {
  externalId: 'External ID',
  startsAt: 'Date or start time',
  red: 'Red corner',
  blue: 'Blue corner',
  matchup: 'Matchup (A vs. B)',
  rounds: 'Scheduled rounds',
  round: 'Last round',
  addressLine: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
};

/** Shows the option whose value is empty, with the label above it. */
const SELECT_SLOT_PROPS = { select: { displayEmpty: true }, inputLabel: { shrink: true } };

interface ColumnMappingProps {
  kind: ImportKind;
  layout: ImportLayout;
  options: ImportOptions;
  onChange: (options: Partial<ImportOptions>) => void;
}

export function ColumnMapping({ kind, layout, options, onChange }: ColumnMappingProps): ReactNode {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  if (fields.length === 0) return null;

  function getHeader(field: ImportField): string {
    const header =
      field in options.columns
        ? options.columns[field]
        : layout.headers[layout.columnIndexes[field] ?? -1];
    return header ?? '';
  }

  return (
    <SectionCard gap={2} title="Columns">
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, minmax(min(11rem, 100%), 1fr))',
          columnGap: 2,
          rowGap: 1,
        }}
      >
        {fields.map((field) => (
          <TextField
            key={field}
            select
            label={getFieldLabel(field)}
            value={getHeader(field)}
            slotProps={SELECT_SLOT_PROPS}
            onChange={({ target }) =>
              onChange({ columns: { ...options.columns, [field]: target.value || null } })
            }
          >
            <MenuItem value="">
              <Box component="span" sx={{ color: 'text.secondary' }}>
                No column
              </Box>
            </MenuItem>
            {[...new Set(layout.headers)].filter(Boolean).map((header) => (
              <MenuItem key={header} value={header}>
                {header}
              </MenuItem>
            ))}
          </TextField>
        ))}
        {(fields.includes('date') || fields.includes('startsAt')) && (
          <TextField
            select
            label="Date order"
            value={options.dateOrder ?? ''}
            slotProps={SELECT_SLOT_PROPS}
            onChange={({ target }) =>
              onChange({ dateOrder: (target.value || null) as DateOrder | null })
            }
          >
            <MenuItem value="">From the file</MenuItem>
            <MenuItem value="dmy">Day, month, year</MenuItem>
            <MenuItem value="mdy">Month, day, year</MenuItem>
          </TextField>
        )}
      </Box>
      <SampleRows layout={layout} />
    </SectionCard>
  );
}

function SampleRows({ layout: { headers, sampleRows } }: { layout: ImportLayout }): ReactNode {
  return (
    <TableContainer tabIndex={0}>
      <Table size="small" aria-label="First rows of the file" sx={{ whiteSpace: 'nowrap' }}>
        <TableHead>
          <TableRow>
            {['Line', ...headers].map((header, index) => (
              <TableCell key={index}>{header}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {sampleRows.map(({ line, cells }) => (
            <TableRow key={line}>
              {[line, ...cells].map((cell, index) => (
                <TableCell key={index}>{cell}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}

function getFieldLabel(field: ImportField): string {
  return FIELD_LABELS[field] ?? capitalize(lowerCase(field));
}
