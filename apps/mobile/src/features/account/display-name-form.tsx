import { updateMe } from '@combat/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/form-field';
import { useToast } from '../../hooks/use-toast';
import { useUpdateMe } from '../../queries/account';
import { getErrorMessage } from '../../queries/results';
import { Button, Card, Text } from '../../ui';

export function DisplayNameForm({ displayName }: { displayName: string | null }): ReactNode {
  const update = useUpdateMe();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(updateMe.body),
    values: { displayName: displayName ?? '' },
  });
  const submitForm = handleSubmit((body) =>
    update.mutate({ body }, { onSuccess: () => showToast('Display name saved') }),
  );

  return (
    <Card gap="sm">
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Choose a name"
        autoComplete="nickname"
        enterKeyHint="done"
        error={update.error ? getErrorMessage(update.error) : undefined}
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="caption" color="textSecondary">
        Other fans see this name on leaderboards and in leagues.
      </Text>
      {formState.isDirty && (
        <Button label="Save name" isLoading={update.isPending} onPress={() => void submitForm()} />
      )}
    </Card>
  );
}
