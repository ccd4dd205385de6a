import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Screen } from '@/components/common/Screen';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useSessionManager } from '@/hooks/useSession';
import { codeFormSchema } from '@/logic/credentials';
import { getErrorMessage } from '@/services/api/errors';
import { textStyles } from '@/theme/typography';

import { ResendCodeButton } from './ResendCodeButton';

const ERROR_MESSAGES = {
  invalid_code:
    'That code didn’t match, or it has expired. It’s easily done. Try again, or ask for a new one.',
};

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const sessionManager = useSessionManager();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const showError = (error: unknown): void =>
    form.setError('code', { message: getErrorMessage(error, ERROR_MESSAGES) });
  const verificationMutation = useMutation({
    mutationFn: (code: string) => sessionManager.verifyLoginCode({ email, code }),
    onError: showError,
  });
  const submitForm = form.handleSubmit(({ code }) => verificationMutation.mutate(code));
  useAndroidBack(onBack);

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={
        <Button label="Sign in" loading={verificationMutation.isPending} onPress={submitForm} />
      }
    >
      <View style={styles.introduction}>
        <SpotIllustration name="mail" width={170} />
        <AppText color="onSurfaceVariant" align="center">
          We’ve sent a code to
        </AppText>
        <AppText variant="bodyStrong" align="center" style={styles.email}>
          {email}
        </AppText>
      </View>
      <FormTextField
        control={form.control}
        name="code"
        label="Six-digit code"
        hint="It works for 10 minutes. If you can’t see it, look in your spam folder."
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => void submitForm()}
        style={styles.codeInput}
      />
      <ResendCodeButton email={email} onError={showError} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center' },
  email: { alignSelf: 'stretch' },
  codeInput: {
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
