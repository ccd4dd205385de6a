import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useSessionState } from '@/hooks/useSession';
import { useSessionSelector } from '@/hooks/useSessionSelector';
import { useStackOptions } from '@/hooks/useStackOptions';
import { hasProfile } from '@/services/profile';
import { useTheme } from '@/theme/ThemeProvider';
import { fontAssets } from '@/theme/typography';

import { StorageErrorPage } from './StorageErrorPage';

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
  if (session.status === 'storage_failed') return <StorageErrorPage />;

  const isSignedIn = session.status === 'signed_in';
  const needsOnboarding = isSignedIn && session.member.isNew && !isProfileStored;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn && !needsOnboarding}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={needsOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
