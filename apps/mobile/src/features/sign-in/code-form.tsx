import { createSession, signInCodeSchema } from '@combat/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '../../components/form-field';
import { useToast } from '../../hooks/use-toast';
import { useRequestSignInCode, useSignIn } from '../../queries/account';
import { getErrorMessage } from '../../queries/results';
import { Button, MAX_FIXED_AREA_FONT_SCALE, Row, Text } from '../../ui';
import type { SentCode } from './email-form';

interface CodeFormProps extends SentCode {
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  email,
  challengeId,
  onCodeSent,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSession.body),
    defaultValues: { challengeId, code: '' },
  });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));
  const { error } = requestCode.submittedAt > signIn.submittedAt ? requestCode : signIn;

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess(response) {
        showToast('We sent a new code.');
        onCodeSent({ email, ...response });
      },
    });
  }

  return (
    <>
      <Text color="textSecondary">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={(code) => {
          if (signInCodeSchema.safeParse(code).success) void submitForm();
        }}
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        style={{ minHeight: 64, fontSize: 28, letterSpacing: 10, textAlign: 'center' }}
      />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={() => void submitForm()} />
      <Row wrap justify="center">
        <Button
          variant="plain"
          label="Send a new code"
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="plain" label="Change email" onPress={onChangeEmail} />
      </Row>
    </>
  );
}
