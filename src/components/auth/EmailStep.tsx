import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { useSessionManager } from '@/hooks/useSession';
import { emailFormSchema, INVALID_EMAIL_MESSAGE } from '@/logic/credentials';
import { getErrorMessage } from '@/services/api/errors';

import { WelcomeBackground } from './WelcomeBackground';
import { WelcomeHeader } from './WelcomeHeader';

interface EmailStepProps {
  initialEmail: string;
  noticeMessage?: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  noticeMessage,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequestMutation = useMutation({
    mutationFn: (email: string) => sessionManager.requestLoginCode({ email }),
    onSuccess: (_result, email) => onCodeSent(email),
    onError: (error) =>
      form.setError('email', {
        message: getErrorMessage(error, { validation_error: INVALID_EMAIL_MESSAGE }),
      }),
  });
  const submitForm = form.handleSubmit(({ email }) => {
    // The code step's KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    codeRequestMutation.mutate(email);
  });

  return (
    <Screen background={<WelcomeBackground />} contentStyle={styles.content}>
      <WelcomeHeader />
      {noticeMessage && <Notice message={noticeMessage} />}
      <FormTextField
        control={form.control}
        name="email"
        label="Your e-mail"
        hint="We’ll send a six-digit code. No password needed."
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Send my code" loading={codeRequestMutation.isPending} onPress={submitForm} />
      <Button
        variant="text"
        label="Need support right now?"
        onPress={() => router.navigate('/support')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
