import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { SceneId } from '@/data/scenes';
import { useSceneColors } from '@/theme/sceneColors';

import { Hearth } from './Hearth';
import { RainyWindow } from './RainyWindow';
import { Seaside } from './Seaside';
import { StarryNight } from './StarryNight';
import { SunnyRoom } from './SunnyRoom';
import { Woodland } from './Woodland';

const SCENE_COMPONENTS: Record<SceneId, () => ReactElement> = {
  sunny_room: SunnyRoom,
  rainy_window: RainyWindow,
  seaside: Seaside,
  woodland: Woodland,
  hearth: Hearth,
  starry_night: StarryNight,
};

/** Fills its parent with a scene. The bottom edge is the ground line, and the top is cropped to fit. */
export const SceneBackdrop = memo(function SceneBackdrop({
  sceneId,
}: {
  sceneId: SceneId;
}): ReactElement {
  const { backdrop } = useSceneColors()[sceneId];
  const Scene = SCENE_COMPONENTS[sceneId];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}>
      <Svg width="100%" height="100%" viewBox="0 -160 300 460" preserveAspectRatio="xMidYMax slice">
        <Scene />
      </Svg>
    </View>
  );
});
