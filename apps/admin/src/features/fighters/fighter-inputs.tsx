import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
  DateInput,
  NumberInput,
  required,
  SelectInput,
  type SelectInputProps,
  TextArrayInput,
  TextInput,
} from 'react-admin';

import { ImageUploadInput } from '../../components/image-upload-input';
import { InputRow } from '../../components/input-row';
import { useWeightClasses } from '../../components/use-weight-classes';

export function FighterInputs(): ReactNode {
  return (
    <>
      <InputRow>
        <TextInput source="name" validate={required()} />
        <TextInput source="nickname" />
      </InputRow>
      <TextArrayInput
        source="aliases"
        sx={{ mb: 1 }}
        helperText="Other spellings that fans and imports may use. Press Enter after each."
      />
      <InputRow>
        <WeightClassInput source="weightClass" />
        <NumberInput source="heightCm" label="Height (cm)" />
        <NumberInput source="reachCm" label="Reach (cm)" />
        <TextInput source="stance" />
      </InputRow>
      <ImageUploadInput source="photoUrl" label="photo" />

      <Typography component="h2" variant="h6">
        Earlier record
      </Typography>
      <Typography color="textSecondary" gutterBottom>
        MMA results posted or imported here are added to these numbers.
      </Typography>
      <InputRow>
        <NumberInput source="baseWins" label="Wins" min={0} />
        <NumberInput source="baseLosses" label="Losses" min={0} />
        <NumberInput source="baseDraws" label="Draws" min={0} />
        <NumberInput source="baseNoContests" label="No contests" min={0} />
      </InputRow>
      <InputRow>
        <NumberInput source="baseKoWins" label="Won by KO/TKO" min={0} />
        <NumberInput source="baseSubmissionWins" label="Won by submission" min={0} />
        <NumberInput source="baseDecisionWins" label="Won by decision" min={0} />
      </InputRow>
      <DateInput
        source="recordAsOf"
        helperText="Results up to this date are already counted above. Leave it empty to add all results."
      />
    </>
  );
}

export function WeightClassInput(props: SelectInputProps): ReactNode {
  const { data: divisions, isPending } = useWeightClasses();
  return (
    <SelectInput
      {...props}
      choices={divisions ?? []}
      isPending={isPending}
      optionValue="name"
      translateChoice={false}
    />
  );
}
