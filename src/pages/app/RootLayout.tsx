import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { AppLockGuard } from '@/components/appLock/AppLockGuard';
import { useSessionState } from '@/hooks/useSession';
import { useSessionSelector } from '@/hooks/useSessionSelector';
import { useStackOptions } from '@/hooks/useStackOptions';
import { hasProfile } from '@/services/profile';
import type { SessionState } from '@/services/session/sessionManager';
import { useTheme } from '@/theme/ThemeProvider';
import { fontAssets } from '@/theme/typography';

import { StorageErrorPage } from './StorageErrorPage';

/** Exactly one of these routes is accessible at a time. Support is always accessible. */
const GUARDED_ROUTES = ['(member)', 'onboarding', 'sign-in'] as const;

function getAllowedRoute(
  session: SessionState,
  isProfileStored: boolean,
): (typeof GUARDED_ROUTES)[number] {
  if (session.status !== 'signed_in') return 'sign-in';
  return session.member.isNew && !isProfileStored ? 'onboarding' : '(member)';
}

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const session = useSessionState();
  const isProfileStored = useSessionSelector(hasProfile);
  const stackOptions = useStackOptions();
  const { isDark } = useTheme();
  const isReady = areFontsLoaded && session.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (fontError) throw fontError;
  if (!isReady) return null;
  if (session.status === 'storage_failed') {
    return <StorageErrorPage operation={session.operation} />;
  }

  const allowedRoute = getAllowedRoute(session, isProfileStored);
  return (
    <AppLockGuard>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        {GUARDED_ROUTES.map((name) => (
          <Stack.Protected
            key={name}
            guard={name === allowedRoute}
            redirectTo={{ name: allowedRoute }}
          >
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppLockGuard>
  );
}
