import { getDateOnlyInstant } from '@combat/domain';
import { uniq } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { AutocompleteInput, BooleanInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { DisciplineInput } from '../../components/discipline-input';
import { ImageUploadInput } from '../../components/image-upload-input';
import { InputRow } from '../../components/input-row';
import { PromotionPicker } from '../../components/promotion-picker';
import { SectionCard } from '../../components/section-card';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { type EventDraft, getDateOnlyStart } from './event-draft';

export function DetailInputs(): ReactNode {
  return (
    <SectionCard title="Details">
      <TextInput source="name" isRequired />
      <InputRow>
        <PromotionPicker />
        <DisciplineInput />
      </InputRow>
      <InputRow>
        <TextInput source="venue" />
        <TextInput source="city" />
      </InputRow>
      <StartInputs />
      <ImageUploadInput source="imageUrl" label="poster" />
    </SectionCard>
  );
}

function StartInputs(): ReactNode {
  const timeZone = useWatch<EventDraft, 'timeZone'>({ name: 'timeZone' });
  const hasStartTime = useWatch<EventDraft, 'hasStartTime'>({ name: 'hasStartTime' });
  // The browser's list omits UTC and alternative names, which a saved event can have.
  const timeZoneChoices = useMemo(
    () => uniq([timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]).map((id) => ({ id })),
    [timeZone],
  );
  return (
    <InputRow>
      <AutocompleteInput
        source="timeZone"
        choices={timeZoneChoices}
        optionText="id"
        translateChoice={false}
        disableClearable
        helperText="The venue’s zone. Fans see their own."
      />
      {hasStartTime ? (
        <ZonedTimeInput source="startsAt" label="Start" timeZone={timeZone} isRequired />
      ) : (
        <TextInput
          source="startsAt"
          label="Date"
          type="date"
          isRequired
          slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31' } }}
          format={(startsAt: string | null) =>
            getDateOnlyStart({ startsAt, timeZone })?.split('T')[0] ?? ''
          }
          parse={(date: string) => getDateOnlyInstant(date).toJSON()}
        />
      )}
      <BooleanInput source="hasStartTime" label="Time confirmed" sx={{ mt: 1 }} />
    </InputRow>
  );
}
