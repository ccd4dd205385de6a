import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionState } from '@/hooks/useSession';

function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline mutation fails at once and is never sent unattended.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();
  const isSignedIn = useSessionState().status === 'signed_in';

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // Clears the cache at sign-out, so the next member sees none of it.
  useEffect(() => {
    if (isSignedIn) return () => queryClient.clear();
  }, [isSignedIn, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
