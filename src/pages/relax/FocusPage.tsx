import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { BreathingGuide } from '@/components/relax/BreathingGuide';
import { FocusScene } from '@/components/relax/FocusScene';
import { FocusTaskCard } from '@/components/relax/FocusTaskCard';
import { PlaybackControls } from '@/components/relax/PlaybackControls';
import { PlaybackErrorNotice } from '@/components/relax/PlaybackErrorNotice';
import { SceneSheet } from '@/components/relax/SceneSheet';
import { TimerFinishedDialog } from '@/components/relax/TimerFinishedDialog';
import { usePlanStepTimer } from '@/hooks/relax/usePlanStepTimer';
import { radii } from '@/theme/tokens';

/** The scene, timer and current task, without the mixer or the tab bar. */
export function FocusPage(): ReactElement {
  const [isSceneSheetVisible, setIsSceneSheetVisible] = useState(false);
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
    >
      <FocusScene petSize={150} style={styles.scene} />
      <BreathingGuide />
      <FocusTaskCard />
      <SceneSheet visible={isSceneSheetVisible} onClose={() => setIsSceneSheetVisible(false)} />
      <TimerFinishedDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 260, borderRadius: radii.sheet },
});
