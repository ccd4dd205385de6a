import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenWakeLock } from '@/components/common/ScreenWakeLock';
import { BreathingGuide } from '@/components/relax/BreathingGuide';
import { FocusScene } from '@/components/relax/FocusScene';
import { FocusTaskCard } from '@/components/relax/FocusTaskCard';
import { PlaybackControls } from '@/components/relax/PlaybackControls';
import { PlaybackErrorNotice } from '@/components/relax/PlaybackErrorNotice';
import { SceneSheet } from '@/components/relax/SceneSheet';
import { SoundsButton } from '@/components/relax/SoundsButton';
import { TimerFinishedDialog } from '@/components/relax/TimerFinishedDialog';
import { usePlaybackFlags } from '@/hooks/relax/useFocusSession';
import { usePlanStepTimer } from '@/hooks/relax/usePlanStepTimer';
import { radii } from '@/theme/tokens';

/** The scene, timer and current task, without the tab bar. */
export function FocusPage(): ReactElement {
  const [isSceneSheetVisible, setIsSceneSheetVisible] = useState(false);
  const { isPlaying, hasTimer } = usePlaybackFlags();
  usePlanStepTimer();
  return (
    <Screen
      title="Focus"
      actions={
        <Button
          variant="outlined"
          icon="image-outline"
          label="Scene"
          onPress={() => setIsSceneSheetVisible(true)}
        />
      }
      header={<PlaybackErrorNotice />}
      footer={<PlaybackControls />}
      contentStyle={styles.content}
    >
      <FocusScene petSize={150} style={styles.scene} />
      <BreathingGuide />
      <FocusTaskCard />
      <SoundsButton />
      <SceneSheet visible={isSceneSheetVisible} onClose={() => setIsSceneSheetVisible(false)} />
      <TimerFinishedDialog />
      {hasTimer && isPlaying && <ScreenWakeLock />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  scene: { flexGrow: 1, minHeight: 260, maxHeight: 520, borderRadius: radii.sheet },
});
