import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastProvider';
import { useSessionManager } from '@/hooks/useSession';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
  email: string;
  onError: (error: unknown) => void;
}

export function ResendCodeButton({ email, onError }: ResendCodeButtonProps): ReactElement {
  const sessionManager = useSessionManager();
  const { showToast } = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const codeRequest = useMutation({
    mutationFn: () => sessionManager.requestLoginCode({ email }),
    onSuccess: () => {
      setSentAtMs(Date.now());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast('A new code is on its way.');
    },
    onError,
  });

  // Reads the clock on each tick, because timers pause while the member is in their mail app.
  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - sentAtMs) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(interval);
  }, [sentAtMs]);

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
      loading={codeRequest.isPending}
      onPress={codeRequest.mutate}
    />
  );
}
