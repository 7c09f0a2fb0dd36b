import { type AdminMediaAsset, deleteMediaAsset } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

const Column = ListColumn<AdminMediaAsset>;

export function RecordingList(): ReactNode {
  return (
    <RecordList
      description="The stored media of each broadcast and upload. To delete one that is in use, first delete its video, or clear Stream in each segment of its event."
      sort={{ field: 'createdAt', order: 'DESC' }}
      rowClick={false}
    >
      <Column source="name" />
      <Column source="source" render={({ source }) => capitalize(source)} />
      <Column source="createdAt" label="Created" field={TimeField} />
      <Column label="Use" render={(asset) => <RecordingUse asset={asset} />} />
    </RecordList>
  );
}

function RecordingUse({ asset }: { asset: AdminMediaAsset }): ReactNode {
  const deletion = useApiMutation(deleteMediaAsset, 'Recording deleted');
  if (asset.endedAt === null) return 'In progress';
  if (asset.videoCount > 0) return formatCount(asset.videoCount, 'video');
  return (
    <ConfirmButton
      label="Delete recording"
      size="small"
      loading={deletion.isPending}
      consequence={`No video uses “${asset.name}”. This erases its files, and cannot be undone.`}
      onConfirm={() => deletion.mutate({ params: { id: asset.id } })}
    />
  );
}
