import type { ReactNode } from 'react';

import { MemberContext } from '@/hooks/useMember';
import { useSessionState } from '@/hooks/useSession';

interface MemberProviderProps {
  children: ReactNode;
  /** Rendered instead of `children` while nobody is signed in. */
  fallback?: ReactNode;
}

export function MemberProvider({ children, fallback }: MemberProviderProps): ReactNode {
  const session = useSessionState();
  if (session.status !== 'signed_in') return fallback;
  return <MemberContext value={session.member}>{children}</MemberContext>;
}
