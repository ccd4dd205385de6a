import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MemberPet } from '@/components/pet/MemberPet';
import { useFocusState } from '@/hooks/relax/useFocusSession';
import { useSceneColors } from '@/theme/sceneColors';

import { Countdown } from './Countdown';
import { SceneBackdrop } from './scenes/SceneBackdrop';

interface FocusSceneProps {
  petSize: number;
  style: StyleProp<ViewStyle>;
}

/** The chosen scene with the resting pet on its ground line and the countdown below. */
export function FocusScene({ petSize, style }: FocusSceneProps): ReactElement {
  const sceneId = useFocusState((state) => state.sceneId);
  const { ground, onGround } = useSceneColors()[sceneId];
  const petOverlap = petSize * 0.12;

  return (
    <View style={[styles.scene, style]}>
      <View style={styles.backdrop}>
        <SceneBackdrop sceneId={sceneId} />
      </View>
      <View style={[styles.ground, { backgroundColor: ground }]}>
        <View style={{ marginTop: petOverlap - petSize, marginBottom: -petOverlap / 3 }}>
          <MemberPet size={petSize} resting />
        </View>
        <Countdown color={onGround} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  // The overlap prevents a hairline gap when the ground line falls between two pixels.
  backdrop: { flex: 1, marginBottom: -1 },
  ground: { alignItems: 'center', paddingBottom: 16 },
});
