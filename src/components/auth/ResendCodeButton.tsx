import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastProvider';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useSessionManager } from '@/hooks/useSession';

const RESEND_DELAY_MS = 60_000;

interface ResendCodeButtonProps {
  email: string;
  onError: (error: unknown) => void;
}

export function ResendCodeButton({ email, onError }: ResendCodeButtonProps): ReactElement {
  const sessionManager = useSessionManager();
  const { showToast } = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_DELAY_MS);
  const codeRequestMutation = useMutation({
    mutationFn: () => sessionManager.requestLoginCode({ email }),
    onSuccess: () => {
      setSentAtMs(Date.now());
      showToast('A new code is on its way.');
    },
    onError,
  });

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {`You can ask for a new code in ${remainingSeconds} s.`}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label="Send a new code"
      loading={codeRequestMutation.isPending}
      onPress={codeRequestMutation.mutate}
    />
  );
}
