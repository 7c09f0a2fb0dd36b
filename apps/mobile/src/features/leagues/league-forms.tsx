import { createLeague, joinLeague, type LeagueSummary } from '@combat/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/form-field';
import { useCreateLeague, useJoinLeague } from '../../queries/leagues';
import { getErrorMessage } from '../../queries/results';
import { Button } from '../../ui';

interface LeagueFormProps {
  onSuccess: (league: LeagueSummary) => void;
}

export function CreateLeagueForm({ onSuccess }: LeagueFormProps): ReactNode {
  const creation = useCreateLeague(onSuccess);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLeague.body),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit((body) => {
    if (!creation.isPending) creation.mutate({ body });
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="League name"
        autoFocus
        enterKeyHint="done"
        error={creation.error ? getErrorMessage(creation.error) : undefined}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Create league"
        isLoading={creation.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}

export function JoinLeagueForm({ onSuccess }: LeagueFormProps): ReactNode {
  const join = useJoinLeague(onSuccess);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinLeague.body),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit((body) => join.mutate({ body }));
  return (
    <>
      <FormField
        control={control}
        name="code"
        label="Invite code or link"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        error={join.error ? getErrorMessage(join.error) : undefined}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Join league" isLoading={join.isPending} onPress={() => void submitForm()} />
    </>
  );
}
