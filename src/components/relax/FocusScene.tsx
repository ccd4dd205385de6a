import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MemberPet } from '@/components/pet/MemberPet';
import { useFocusState } from '@/hooks/relax/useFocusSession';
import { sceneColors } from '@/theme/sceneColors';

import { Countdown } from './Countdown';
import { SceneBackdrop } from './scenes/SceneBackdrop';

type FocusSceneProps = { petSize: number; style: StyleProp<ViewStyle> };

/** The chosen scene with the resting pet on its ground line and the countdown below. */
export function FocusScene({ petSize, style }: FocusSceneProps): ReactElement {
  const sceneId = useFocusState((state) => state.sceneId);
  const { ground, onGround } = sceneColors[sceneId];
  const petOverlap = petSize * 0.12;

  return (
    <View style={[styles.scene, { backgroundColor: ground }, style]}>
      <View style={[styles.backdrop, { marginBottom: petOverlap / 2 }]}>
        <SceneBackdrop sceneId={sceneId} />
        <View style={{ marginBottom: -petOverlap }}>
          <MemberPet size={petSize} resting />
        </View>
      </View>
      <Countdown color={onGround} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', paddingBottom: 18 },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
