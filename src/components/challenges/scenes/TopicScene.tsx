import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { MemberPet } from '@/components/pet/MemberPet';
import type { TopicId } from '@/data/daily/topics';
import { createStyleHook } from '@/theme/createStyleHook';

import { FLOOR_HEIGHT, SCENE_HEIGHT, SCENE_WIDTH } from './scene';
import { TOPIC_SCENES } from './topicScenes';

const ANIMATION_TIMING = {
  animationDuration: 5000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface TopicSceneProps {
  topicId: TopicId;
  /** The pet celebrates each time this number increases. */
  celebrationCount: number;
}

function SceneLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

/** A decorative looping animation of the topic, with the member's pet beside it. */
export function TopicScene({ topicId, celebrationCount }: TopicSceneProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { background, subject, foreground, keyframes } = TOPIC_SCENES[topicId];

  return (
    <View aria-hidden style={styles.wall}>
      <View style={styles.floor} />
      <View style={styles.canvas}>
        <SceneLayer>{background}</SceneLayer>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            isFocused && !isMotionReduced && { ...ANIMATION_TIMING, animationName: keyframes },
          ]}
        >
          <SceneLayer>{subject}</SceneLayer>
        </Animated.View>
        <SceneLayer>{foreground}</SceneLayer>
      </View>
      <View style={styles.pet}>
        <MemberPet size={118} celebrationCount={celebrationCount} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  wall: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    backgroundColor: colors.sceneWall,
  },
  floor: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: FLOOR_HEIGHT,
    backgroundColor: colors.sceneFloor,
  },
  canvas: { width: SCENE_WIDTH, height: SCENE_HEIGHT },
  pet: { marginBottom: 8 },
}));
