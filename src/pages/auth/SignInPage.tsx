import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { useSessionState } from '@/hooks/useSession';
import type { SignOutReason } from '@/services/session/sessionManager';

const SIGN_OUT_MESSAGES: Partial<Record<SignOutReason, string>> = {
  token_revoked: 'Please sign in again. Everything you saved on this phone is still here.',
  account_deleted: 'Your account has been deleted. You’re welcome back at any time.',
};

export function SignInPage(): ReactElement {
  const session = useSessionState();
  const signOut = session.status === 'signed_out' ? session : undefined;
  const [email, setEmail] = useState(signOut?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      noticeMessage={signOut?.reason && SIGN_OUT_MESSAGES[signOut.reason]}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
