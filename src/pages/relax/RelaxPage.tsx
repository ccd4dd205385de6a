import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useToast } from '@/components/common/ToastProvider';
import { BreathingGuide } from '@/components/relax/BreathingGuide';
import { FocusOptions } from '@/components/relax/FocusOptions';
import { FocusTaskCard } from '@/components/relax/FocusTaskCard';
import { PlaybackControls } from '@/components/relax/PlaybackControls';
import { PlaybackErrorNotice } from '@/components/relax/PlaybackErrorNotice';
import { SoundGrid } from '@/components/relax/SoundGrid';
import { TimerDial } from '@/components/relax/TimerDial';
import { TimerFinishedDialog } from '@/components/relax/TimerFinishedDialog';
import { VolumeControls } from '@/components/relax/VolumeControls';

export function RelaxPage(): ReactElement {
  const { showToast, hideToast } = useToast();
  return (
    <Screen
      largeTitle
      title="Relax"
      actions={
        <Button
          variant="outlined"
          icon="bookmark-outline"
          label="My mixes"
          onPress={() => router.navigate('/relax/mixes')}
        />
      }
      header={<PlaybackErrorNotice />}
      footer={<PlaybackControls />}
    >
      <TimerDial />
      <FocusOptions />
      <BreathingGuide />
      <FocusTaskCard />
      <SoundGrid onLimitMessageChange={(message) => (message ? showToast(message) : hideToast())} />
      <VolumeControls />
      <TimerFinishedDialog />
    </Screen>
  );
}
