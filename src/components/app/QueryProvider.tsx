import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionState } from '@/hooks/useSession';
import { memoizeByReference } from '@/logic/collections';

function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline mutation fails at once and is never retried automatically.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

// One client per session, so that a response which arrives after sign-out reaches no other member.
const getQueryClient = memoizeByReference(createQueryClient);

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = getQueryClient(useSessionState());
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
