import { getContestWinners } from '@combat/contract/admin';
import {
  Alert,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/queries';
import { DownloadButton } from '../../components/download-button';
import { ErrorAlert } from '../../components/error-alert';

const COLUMN_LABELS = ['Place', 'Prize', 'Winner', 'Email', 'Points', 'Correct methods'];

export function ContestWinners({ contestId }: { contestId: string }): ReactNode {
  const { data, error } = useApiQuery(getContestWinners, { params: { id: contestId } });
  if (error) return <ErrorAlert error={error} />;
  if (data?.winners.length === 0)
    return <Alert severity="info">No eligible fan scored a point.</Alert>;
  return (
    <div>
      <TableContainer tabIndex={0}>
        <Table size="small" aria-label="Winners" sx={{ mb: 1 }}>
          <TableHead>
            <TableRow>
              {COLUMN_LABELS.map((label) => (
                <TableCell key={label}>{label}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {data?.winners.map((winner) => (
              <TableRow key={winner.position}>
                <TableCell>{winner.position}</TableCell>
                <TableCell sx={{ minWidth: '10rem' }}>{winner.title}</TableCell>
                <TableCell>{winner.displayName}</TableCell>
                <TableCell>{winner.email}</TableCell>
                <TableCell>{winner.points}</TableCell>
                <TableCell>{winner.methodCount}</TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      <DownloadButton
        label="Export winners as CSV"
        path={`/v1/admin/contests/${contestId}/winners.csv`}
        fileName="prize-winners.csv"
      />
    </div>
  );
}
