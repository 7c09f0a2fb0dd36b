import { Button, Typography } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { MoveActions } from '../../components/item-actions';
import { SectionCard } from '../../components/section-card';
import { BoutInputs } from './bout-inputs';
import type { EventDraft } from './event-draft';

export function CardInputs(): ReactNode {
  const { control, getValues } = useFormContext<EventDraft>();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'bouts',
    keyName: 'key',
  });

  function addBout(): void {
    const { bouts, segments } = getValues();
    append({
      id: null,
      segmentKind: bouts.at(-1)?.segmentKind ?? segments.at(-1)?.kind ?? null,
      redFighterId: null,
      blueFighterId: null,
      weightClass: null,
      rounds: bouts.length === 0 ? 5 : 3,
      isTitleBout: false,
      isCancelled: false,
      status: 'scheduled',
      hasPickLock: false,
    });
  }

  return (
    <SectionCard title="Fight card">
      <Typography variant="body2" color="textSecondary">
        Bout 1 is the main event, which is fought last.
      </Typography>
      {fields.map((bout, index) => (
        <BoutInputs key={bout.key} bout={bout} index={index} onRemove={() => remove(index)}>
          <MoveActions
            index={index}
            itemCount={fields.length}
            onMove={(newIndex) => move(index, newIndex)}
          />
        </BoutInputs>
      ))}
      <Button startIcon={<Plus size={16} />} onClick={addBout} sx={{ alignSelf: 'start' }}>
        Add bout
      </Button>
    </SectionCard>
  );
}
