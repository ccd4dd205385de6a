import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/common/TabBar';
import { NowPlayingBar } from '@/components/relax/NowPlayingBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <NowPlayingBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="rooms" />
      <Tabs.Screen name="learn" />
      <Tabs.Screen name="relax" />
      <Tabs.Screen name="community" />
    </Tabs>
  );
}
