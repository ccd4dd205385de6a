import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SceneId } from '@/data/scenes';
import { useSceneColors } from '@/theme/sceneColors';
import { radii } from '@/theme/tokens';

import { SceneBackdrop } from './SceneBackdrop';

interface SceneThumbnailProps {
  sceneId: SceneId;
  style: StyleProp<ViewStyle>;
}

export function SceneThumbnail({ sceneId, style }: SceneThumbnailProps): ReactElement {
  const { ground } = useSceneColors()[sceneId];
  return (
    <View style={[styles.thumbnail, { backgroundColor: ground }, style]}>
      <View style={styles.backdrop}>
        <SceneBackdrop sceneId={sceneId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.md },
  backdrop: { height: '84%' },
});
