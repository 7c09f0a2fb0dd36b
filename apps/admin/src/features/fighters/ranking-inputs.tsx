import { type AdminRankingList, divisionResource, fighterResource } from '@combat/contract/admin';
import { CHAMPION_RANK, LOWEST_RANK } from '@combat/domain';
import { Button } from '@mui/material';
import { format } from 'date-fns';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  ArrayInput,
  BooleanInput,
  DateInput,
  required,
  SelectInput,
  useRecordContext,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { Link } from 'react-router-dom';

import { ItemIterator } from '../../components/item-iterator';
import { RecordPicker } from '../../components/record-picker';

const RANK_CHOICES = range(LOWEST_RANK + 1).map((rank) => ({
  id: rank,
  name: rank === CHAMPION_RANK ? 'Champion' : String(rank),
}));

export function RankingInputs(): ReactNode {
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
        <Button
          component={Link}
          to="/ranking-lists/create"
          state={{
            record: {
              divisionId: savedList.divisionId,
              entries: savedList.entries,
              publishedOn: today,
            },
          }}
          variant="outlined"
          sx={{ mb: 2 }}
        >
          Start the next list from this one
        </Button>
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
        <ItemIterator addLabel="Add fighter">
          <SelectInput
            source="rank"
            choices={RANK_CHOICES}
            validate={required()}
            helperText={false}
            sx={{ flex: { sm: '0 0 9rem' } }}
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
        </ItemIterator>
      </ArrayInput>
      <Button onClick={renumberContenders}>Number the contenders in this order</Button>
    </>
  );
}
