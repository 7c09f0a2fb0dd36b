import {
  type AdminRankingList,
  divisionResource,
  fighterResource,
  listRankingLists,
} from '@combat/contract/admin';
import { CHAMPION_RANK, LOWEST_RANK } from '@combat/domain';
import { Button, Chip } from '@mui/material';
import { format } from 'date-fns';
import { range } from 'es-toolkit';
import { ListOrdered } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  ArrayInput,
  BooleanInput,
  CloneButton,
  DataTable,
  DateInput,
  required,
  SelectInput,
  SimpleFormIterator,
  useRecordContext,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';

import { RecordPicker } from '../../components/record-picker';
import { createResourcePage } from '../../components/resource-page';

const RANK_CHOICES = range(LOWEST_RANK + 1).map((rank) => ({
  id: rank,
  name: rank === CHAMPION_RANK ? 'Champion' : String(rank),
}));

export const rankingPage = createResourcePage({
  resource: { name: 'ranking-lists', access: listRankingLists.access },
  label: 'Rankings',
  icon: ListOrdered,
  recordRepresentation: (list: AdminRankingList) => `${list.weightClass}, ${list.publishedOn}`,
  sort: { field: 'publishedOn', order: 'DESC' },
  defaultValues: { entries: [] },
  columns: (
    <>
      <DataTable.Col source="weightClass" label="Division" />
      <DataTable.Col source="publishedOn" label="Date" />
      <DataTable.Col<AdminRankingList> label="Fighters" render={({ entries }) => entries.length} />
      <DataTable.Col<AdminRankingList>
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

function RankingInputs(): ReactNode {
  const savedList = useRecordContext<AdminRankingList>();
  const { getValues, setValue } = useFormContext<AdminRankingList>();
  const today = format(new Date(), 'yyyy-MM-dd');

  function renumberContenders(): void {
    let nextRank = 1;
    for (const [index, { rank }] of getValues('entries').entries()) {
      if (rank !== CHAMPION_RANK)
        setValue(`entries.${index}.rank`, Math.min(nextRank++, LOWEST_RANK), { shouldDirty: true });
    }
  }

  return (
    <>
      {savedList?.id && (
        <CloneButton
          label="Start the next list from this one"
          record={{ ...savedList, publishedOn: today }}
          sx={{ mb: 2 }}
        />
      )}
      <RecordPicker
        source="divisionId"
        label="Division"
        reference={divisionResource.name}
        sort={{ field: 'sortOrder', order: 'ASC' }}
        validate={required()}
      />
      <DateInput
        source="publishedOn"
        label="Date"
        defaultValue={today}
        validate={required()}
        helperText="The app shows each division’s latest list, with movement since the one before"
      />
      <ArrayInput
        source="entries"
        label="Fighters"
        helperText="Equal ranks are a tie. Without a champion, the title is vacant."
      >
        <SimpleFormIterator inline disableClear>
          <SelectInput
            source="rank"
            choices={RANK_CHOICES}
            validate={required()}
            helperText={false}
            sx={{ flex: '0 0 150px' }}
          />
          <RecordPicker
            source="fighterId"
            label="Fighter"
            reference={fighterResource.name}
            validate={required()}
            helperText={false}
          />
          <BooleanInput
            source="isInterim"
            label="Interim"
            defaultValue={false}
            helperText={false}
            sx={{ flexShrink: 0 }}
          />
        </SimpleFormIterator>
      </ArrayInput>
      <Button onClick={renumberContenders}>Number the contenders in this order</Button>
    </>
  );
}
