import {
  applyImport,
  type FileImport,
  formatImportCounts,
  type ImportProgress,
  type ImportReport,
} from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import {
  Alert,
  Box,
  Button,
  Checkbox,
  FormControlLabel,
  LinearProgress,
  Stack,
  Typography,
} from '@mui/material';
import { capitalize } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router-dom';

import { useApiMutation } from '../../api/queries';
import { SectionCard } from '../../components/section-card';

/** The progress or the outcome of the latest step, and the button that applies the import. */
export function ImportSummary({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { id, kind, fileName, status, progress, report, errorMessage } = fileImport;
  const [skipsInvalidRows, setSkipsInvalidRows] = useState(false);
  const application = useApiMutation(applyImport);
  const invalidCount = report?.invalidCount ?? 0;

  return (
    <SectionCard gap={2} title={`${capitalize(kind)} from ${fileName}`}>
      <Box sx={{ minHeight: 48 }}>
        {(status === 'previewing' || status === 'applying') && <ProgressBar progress={progress} />}
        {status === 'failed' && <Alert severity="error">{errorMessage}</Alert>}
        {status === 'previewed' && report && (
          <Alert severity={invalidCount > 0 ? 'warning' : 'info'}>
            Preview: {formatImportCounts(report)}. Nothing is saved yet.
          </Alert>
        )}
        {status === 'applied' && report && (
          <Alert severity="success">Imported: {formatImportCounts(report)}.</Alert>
        )}
      </Box>
      {report && <Additions report={report} />}
      <Stack direction="row" sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
        {status !== 'applied' && (
          <Button
            variant="contained"
            disabled={status !== 'previewed' || (invalidCount > 0 && !skipsInvalidRows)}
            loading={application.isPending}
            onClick={() => application.mutate({ params: { id }, body: { skipsInvalidRows } })}
          >
            Apply import
          </Button>
        )}
        {status !== 'applied' && invalidCount > 0 && (
          <FormControlLabel
            label={`Skip ${formatCount(invalidCount, 'invalid row')}`}
            control={
              <Checkbox
                checked={skipsInvalidRows}
                onChange={(_event, isChecked) => setSkipsInvalidRows(isChecked)}
              />
            }
          />
        )}
        <Button component={Link} to="/imports">
          Import another file
        </Button>
      </Stack>
    </SectionCard>
  );
}

function ProgressBar({ progress }: { progress: ImportProgress | null }): ReactNode {
  const label = progress
    ? `${capitalize(progress.phase)} rows: ${progress.percent}%`
    : 'Reading the file';
  return (
    <Stack sx={{ gap: 1 }}>
      <Typography color="textSecondary">{label}</Typography>
      <LinearProgress
        aria-label={label}
        variant={progress ? 'determinate' : 'indeterminate'}
        value={progress?.percent}
      />
    </Stack>
  );
}

function Additions({ report }: { report: ImportReport }): ReactNode {
  return report.additions.map(({ kind, names }) => (
    <Typography key={kind} variant="body2" tabIndex={0} sx={{ maxHeight: 100, overflowY: 'auto' }}>
      <strong>
        New {kind} named by rows ({names.length}):
      </strong>{' '}
      {names.join(', ')}
    </Typography>
  ));
}
