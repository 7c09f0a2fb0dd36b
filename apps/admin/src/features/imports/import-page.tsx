import {
  type FileImport,
  getImport,
  type ImportOptions,
  previewImport,
} from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { Alert, Box, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { Loading, Title } from 'react-admin';
import { useParams } from 'react-router-dom';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ErrorAlert } from '../../components/error-alert';
import { ColumnMapping } from './column-mapping';
import { ImportSummary } from './import-summary';
import { InvalidRows } from './invalid-rows';

const POLL_INTERVAL_MS = 400;

export function ImportPage(): ReactNode {
  const { id = '' } = useParams();
  const { data, error } = useApiQuery(
    getImport,
    { params: { id } },
    {
      refetchInterval: ({ state }) =>
        (state.data?.status === 'previewing' || state.data?.status === 'applying') &&
        POLL_INTERVAL_MS,
    },
  );
  return (
    // Containment makes a wide file scroll in its table instead of widening the page.
    <Box sx={{ display: 'grid', gap: 2, my: 2, contain: 'inline-size' }}>
      <Title title="Import" />
      <ErrorAlert error={error} />
      {data ? <ImportSteps fileImport={data} /> : !error && <Loading />}
    </Box>
  );
}

function ImportSteps({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { id, kind, layout, report } = fileImport;
  const preview = useApiMutation(previewImport);
  // A change shows at once, and a second one builds on it, while the first is still being sent.
  const options = preview.isPending
    ? { ...fileImport.options, ...preview.variables.body }
    : fileImport.options;
  const status = preview.isPending ? 'previewing' : fileImport.status;
  const isEditable = status !== 'applying' && status !== 'applied';

  function changeOptions(changes: Partial<ImportOptions>): void {
    preview.mutate({ params: { id }, body: { ...options, ...changes } });
  }

  function chooseFighter(choice: ImportOptions['fighterChoices'][number]): void {
    changeOptions({ fighterChoices: [...options.fighterChoices, choice] });
  }

  return (
    <>
      <ImportSummary fileImport={{ ...fileImport, status }} />
      {layout && isEditable && (
        <ColumnMapping kind={kind} layout={layout} options={options} onChange={changeOptions} />
      )}
      {isEditable && options.fighterChoices.length > 0 && (
        <Alert
          severity="info"
          role="status"
          action={
            <Button
              size="small"
              color="inherit"
              onClick={() => changeOptions({ fighterChoices: options.fighterChoices.slice(0, -1) })}
            >
              Undo last choice
            </Button>
          }
        >
          You have made {formatCount(options.fighterChoices.length, 'choice')} between fighters with
          the same name.
        </Alert>
      )}
      {report && (
        <InvalidRows report={report} onChooseFighter={isEditable ? chooseFighter : undefined} />
      )}
    </>
  );
}
