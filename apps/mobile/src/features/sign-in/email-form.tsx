import { requestSignInCode } from '@combat/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/form-field';
import { Poster } from '../../components/poster';
import { useRequestSignInCode } from '../../queries/account';
import { getErrorMessage } from '../../queries/results';
import { Button, radii, space, Text } from '../../ui';

export interface SentCode {
  email: string;
  challengeId: string;
}

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSignInCode.body),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: ({ challengeId }) => onCodeSent({ email, challengeId }),
    }),
  );

  return (
    <>
      <Poster
        url={null}
        variant="medium"
        hasScrim
        style={{ minHeight: 150, padding: space.lg, borderRadius: radii.lg }}
      >
        <Text variant="title">Your seat at every fight</Text>
      </Poster>
      <Text color="textSecondary">
        We’ll email you a six-digit code. There’s no password, and if you’re new this creates your
        account.
      </Text>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        error={requestCode.error ? getErrorMessage(requestCode.error) : undefined}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Send code"
        isLoading={requestCode.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
