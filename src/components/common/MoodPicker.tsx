import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import { AppText } from './AppText';
import { getMoodLabel, MoodFace, MOODS } from './MoodFace';
import { Touchable } from './Touchable';

interface MoodPickerProps {
  value: number | null;
  onChange: (mood: number) => void;
  /** The accessible name of the group. */
  label?: string;
}

export function MoodPicker({
  value,
  onChange,
  label = 'How are you feeling?',
}: MoodPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            aria-label={getMoodLabel(mood)}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <MoodFace mood={mood} size={46} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.6}
            >
              {getMoodLabel(mood)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1, alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
