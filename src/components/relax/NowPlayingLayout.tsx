import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBarContext } from '@/components/common/Screen';
import { useFocusState } from '@/hooks/relax/useFocusSession';

import { describeFocusStatus } from './describeFocusStatus';
import { NowPlayingBar } from './NowPlayingBar';

interface NowPlayingLayoutProps {
  route: { name: string };
  children: ReactNode;
}

/** The tabs render the bar above the tab bar, and the focus view has its own controls. */
const EXCLUDED_ROUTE_NAMES = ['(tabs)', 'relax/focus'];

/** The `screenLayout` of the member's stack. It adds the now-playing bar below each screen. */
export function NowPlayingLayout({ route, children }: NowPlayingLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasStatus = useFocusState((state) => describeFocusStatus(state) !== null);
  const isBarVisible = hasStatus && !EXCLUDED_ROUTE_NAMES.includes(route.name);
  return (
    <BottomBarContext value={isBarVisible}>
      {children}
      {isBarVisible && <NowPlayingBar href="/relax/focus" bottomInset={insets.bottom} />}
    </BottomBarContext>
  );
}
