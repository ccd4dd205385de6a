import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ModuleId } from '@/data/modules';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

import { ArmchairScene } from './ArmchairScene';
import { DandelionScene } from './DandelionScene';
import { DoorwayScene } from './DoorwayScene';
import { GardenScene } from './GardenScene';
import { JarsScene } from './JarsScene';
import { KeepsakeScene } from './KeepsakeScene';
import { TimerScene } from './TimerScene';
import { TwoMugsScene } from './TwoMugsScene';
import { WaveScene } from './WaveScene';
import { YarnScene } from './YarnScene';

const SCENE_WIDTH = 340;
const SCENE_HEIGHT = 150;
const FLOOR_Y = 112;

const SCENES: Record<ModuleId, ComponentType> = {
  'starting-where-you-are': ArmchairScene,
  'a-safer-home-first': DoorwayScene,
  'how-it-came-to-be': YarnScene,
  'pausing-before-things-come-in': WaveScene,
  'ten-minutes-at-a-time': TimerScene,
  'letting-go-gently': DandelionScene,
  'just-in-case': JarsScene,
  'memories-and-meaning': KeepsakeScene,
  'kindness-and-company': TwoMugsScene,
  'keeping-it-going': GardenScene,
};

export function LessonIllustration({ moduleId }: { moduleId: ModuleId }): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[moduleId];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={colors.sceneFloor} />
        <Rect width={SCENE_WIDTH} height={FLOOR_Y} fill={colors.sceneWall} />
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
});
