import type { ImportOptions, ImportReport } from '@combat/contract/admin';
import {
  Stack,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TablePagination,
  TableRow,
  Typography,
} from '@mui/material';
import { type ReactNode, useState } from 'react';

import { SectionCard } from '../../components/section-card';
import { FighterChoice } from './fighter-choice';

const ROWS_PER_PAGE = 10;

interface InvalidRowsProps {
  report: ImportReport;
  /** Absent once the import is applied. */
  onChooseFighter?: (choice: ImportOptions['fighterChoices'][number]) => void;
}

export function InvalidRows({
  report: { invalidRows, invalidCount },
  onChooseFighter,
}: InvalidRowsProps): ReactNode {
  const [requestedPage, setPage] = useState(0);
  if (invalidCount === 0) return null;
  // The list gets shorter with each fighter that staff choose.
  const page = Math.min(requestedPage, Math.ceil(invalidRows.length / ROWS_PER_PAGE) - 1);

  return (
    <SectionCard gap={2} title="Invalid rows">
      {invalidCount > invalidRows.length && (
        <Typography color="textSecondary">
          Only the first {invalidRows.length} are listed.
        </Typography>
      )}
      <TableContainer tabIndex={0}>
        <Table size="small">
          <TableHead>
            <TableRow>
              <TableCell>Line</TableCell>
              <TableCell>Column</TableCell>
              <TableCell>Cause</TableCell>
            </TableRow>
          </TableHead>
          <TableBody>
            {invalidRows
              .slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)
              .map(({ line, column, cause, sharedName, excerpt }) => (
                <TableRow key={line}>
                  <TableCell>{line}</TableCell>
                  <TableCell>{column}</TableCell>
                  <TableCell>
                    <Stack
                      direction={{ sm: 'row' }}
                      sx={{ gap: 1, alignItems: { sm: 'center' }, justifyContent: 'space-between' }}
                    >
                      <div>
                        {sharedName
                          ? `${sharedName.candidates.length} fighters are named ${sharedName.name}.`
                          : cause}
                        <Typography variant="body2" color="textSecondary">
                          {excerpt}
                        </Typography>
                      </div>
                      {sharedName && onChooseFighter && (
                        <FighterChoice
                          line={line}
                          sharedName={sharedName}
                          onChoose={onChooseFighter}
                        />
                      )}
                    </Stack>
                  </TableCell>
                </TableRow>
              ))}
          </TableBody>
        </Table>
      </TableContainer>
      <TablePagination
        component="div"
        count={invalidRows.length}
        page={page}
        rowsPerPage={ROWS_PER_PAGE}
        rowsPerPageOptions={[]}
        onPageChange={(_event, newPage) => setPage(newPage)}
      />
    </SectionCard>
  );
}
