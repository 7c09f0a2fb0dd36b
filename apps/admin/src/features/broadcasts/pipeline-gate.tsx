import { getVideoPipelineStatus } from '@combat/contract/admin';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/queries';

interface PipelineGateProps {
  feature: 'Uploads' | 'Broadcasts';
  children: ReactNode;
}

/** Shows `children` when the server can run the feature, and otherwise names what it lacks. */
export function PipelineGate({ feature, children }: PipelineGateProps): ReactNode {
  const { data, isPending } = useApiQuery(getVideoPipelineStatus, {});
  if (isPending) return null;
  const needsIngestServer = feature === 'Broadcasts' && data?.hasIngestServer === false;
  const missingNames = [
    ...(data?.missingPrograms ?? []),
    ...(needsIngestServer ? ['MediaMTX'] : []),
  ];
  if (missingNames.length === 0) return children;
  return (
    <Alert severity="warning" sx={{ mt: 2 }}>
      {feature} are off, because the server does not have{' '}
      {new Intl.ListFormat('en', { type: 'disjunction' }).format(missingNames)}. Ask your engineer
      to set {missingNames.length > 1 ? 'them' : 'it'} up.
    </Alert>
  );
}
