import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useFocusSession, useFocusState, usePlaybackFlags } from '@/hooks/relax/useFocusSession';
import { describeMix } from '@/logic/relax/mix';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { describeFocusStatus } from './describeFocusStatus';
import { SceneThumbnail } from './scenes/SceneThumbnail';

interface NowPlayingBarProps {
  /** The route that a press opens. The bar is hidden on that route. */
  href?: '/relax' | '/relax/focus';
  bottomInset?: number;
}

const VERTICAL_PADDING = 6;
const MAX_FONT_SCALE = 1.4;

export function NowPlayingBar({ href = '/relax', bottomInset = 0 }: NowPlayingBarProps): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const session = useFocusSession();
  const { isPlaying } = usePlaybackFlags();
  const { title, statusText, sceneId, isFinished } = useFocusState((state) => ({
    title: describeMix(state.sounds),
    statusText: describeFocusStatus(state),
    sceneId: state.sceneId,
    isFinished: state.finishedMinutes !== null,
  }));

  if (statusText === null || pathname === href) return null;
  return (
    <View
      role="region"
      aria-label="Now playing"
      style={[styles.bar, { paddingBottom: Math.max(bottomInset, VERTICAL_PADDING) }]}
    >
      <Touchable
        accessibilityHint="Opens Relax"
        onPress={() => router.navigate(href)}
        style={styles.summary}
      >
        <SceneThumbnail sceneId={sceneId} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {statusText}
          </AppText>
        </View>
      </Touchable>
      {isFinished ? (
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss"
          onPress={session.dismissFinishedTimer}
        />
      ) : (
        <>
          <IconButton
            variant="tonal"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Resume'}
            onPress={isPlaying ? session.pausePlayback : session.startPlayback}
          />
          <IconButton variant="plain" icon="close" label="Stop" onPress={session.stopPlayback} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: VERTICAL_PADDING,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 52, height: 42 },
  text: { flex: 1 },
}));
