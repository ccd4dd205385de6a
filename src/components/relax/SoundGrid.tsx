import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SOUND_IDS, SOUNDS, type SoundId } from '@/data/sounds';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useFocusSession, useFocusState } from '@/hooks/relax/useFocusSession';
import { canToggleSound, hasSound, MAX_MIX_SOUND_COUNT } from '@/logic/relax/mix';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

interface SoundGridProps {
  /** Receives the reason when the mix is too full for a sound, and undefined after any other tap. */
  onLimitMessageChange: (message: string | undefined) => void;
}

export function SoundGrid({ onLimitMessageChange }: SoundGridProps): ReactElement {
  const styles = useStyles();
  const session = useFocusSession();
  const sounds = useFocusState((state) => state.sounds);
  const flexBasis = useHasLargeText() ? '45%' : '30%';

  function toggleSound(soundId: SoundId): void {
    if (canToggleSound(sounds, soundId)) {
      session.toggleSound(soundId);
      onLimitMessageChange(undefined);
    } else {
      onLimitMessageChange(
        `You can mix up to ${MAX_MIX_SOUND_COUNT} sounds. Turn one off to add ${SOUNDS[soundId].name}.`,
      );
    }
  }

  return (
    <View role="group" aria-label="Sounds" style={styles.grid}>
      {SOUND_IDS.map((soundId) => {
        const { name, icon } = SOUNDS[soundId];
        const isSelected = hasSound(sounds, soundId);
        const contentColor = isSelected ? 'onPastel' : 'onSurface';
        return (
          <Touchable
            key={soundId}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleSound(soundId)}
            style={[styles.tile, isSelected && styles.selectedTile, { flexBasis }]}
          >
            <Icon name={icon} color={contentColor} />
            <AppText variant="captionStrong" color={contentColor} align="center">
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 11,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
