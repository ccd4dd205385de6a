import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { MemberProvider } from '@/components/app/MemberProvider';
import { WriteFailureDialog } from '@/components/app/WriteFailureDialog';
import { FeedSubscription } from '@/components/community/FeedSubscription';
import { NowPlayingLayout } from '@/components/relax/NowPlayingLayout';
import { RelaxProvider } from '@/components/relax/RelaxProvider';
import { CelebrationHost } from '@/components/rewards/CelebrationHost';
import { useDailyReminder } from '@/hooks/reminders/useDailyReminder';
import { usePhotoQueue } from '@/hooks/rooms/usePhotoQueue';
import { useMember } from '@/hooks/useMember';
import { useStoreSelector } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStackOptions } from '@/hooks/useStackOptions';
import { startAutoSync } from '@/services/sync/autoSync';
import { isAccountRestored } from '@/services/sync/syncValues';

import { RestorePage } from './RestorePage';

export function MemberLayout(): ReactElement {
  return (
    <MemberProvider>
      <RestoreGuard />
    </MemberProvider>
  );
}

function RestoreGuard(): ReactElement {
  const { store, sync } = useMember();
  const { network } = useServices();
  const isRestored = useStoreSelector(isAccountRestored);
  useEffect(() => startAutoSync(sync, store, network), [sync, store, network]);
  return isRestored ? <MemberNavigator /> : <RestorePage />;
}

function MemberNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  useDailyReminder();
  usePhotoQueue();
  return (
    <RelaxProvider>
      <Stack
        screenOptions={stackOptions}
        screenLayout={(props) => <NowPlayingLayout {...props} />}
      />
      <CelebrationHost />
      <FeedSubscription />
      <WriteFailureDialog />
    </RelaxProvider>
  );
}
