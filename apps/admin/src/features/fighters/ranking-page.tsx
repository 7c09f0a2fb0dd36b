import { type AdminRankingList, listRankingLists } from '@combat/contract/admin';
import { Chip } from '@mui/material';
import { ListOrdered } from 'lucide-react';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { formatTimestamp, TimeField } from '../../components/time-field';
import { RankingInputs } from './ranking-inputs';

export const rankingPage = createResourcePage({
  resource: { name: 'ranking-lists', access: listRankingLists.access },
  label: 'Rankings',
  recordName: 'ranking list',
  icon: ListOrdered,
  recordRepresentation: (list: AdminRankingList) =>
    `${list.weightClass}, ${formatTimestamp(list.publishedOn)}`,
  sort: { field: 'publishedOn', order: 'DESC' },
  defaultValues: { entries: [] },
  columns: (
    <>
      <ListColumn source="weightClass" label="Division" />
      <ListColumn source="publishedOn" label="Date" field={TimeField} />
      <ListColumn<AdminRankingList> label="Fighters" render={({ entries }) => entries.length} />
      <ListColumn<AdminRankingList>
        source="isCurrent"
        label="Status"
        render={({ isCurrent }) => (
          <Chip
            size="small"
            label={isCurrent ? 'In the app' : 'Earlier list'}
            color={isCurrent ? 'success' : 'default'}
          />
        )}
      />
    </>
  ),
  inputs: <RankingInputs />,
});
