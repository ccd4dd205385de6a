import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, CARD_PADDING } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { calculateLevel, getPetStage, XP_PER_LEVEL } from '@/logic/levels';
import type { RecordOf } from '@/logic/records';
import { spacing } from '@/theme/tokens';

import { PetRoom } from './PetRoom';
import { SpeechBubble } from './SpeechBubble';

interface PetSceneProps {
  pet: Pick<RecordOf<'pet'>, 'name' | 'species' | 'accessories'>;
  totalXp: number;
  /** The content of the speech bubble. Without it, the pet is larger and centred. */
  children?: ReactNode;
}

const PET_SIZES = { centered: 190, besideBubble: 138, besideNarrowBubble: 104 };

export function PetScene({ pet, totalXp, children }: PetSceneProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isStacked = useHasLargeText();
  const sizeBesideBubble = isNarrow ? PET_SIZES.besideNarrowBubble : PET_SIZES.besideBubble;
  const level = calculateLevel(totalXp);
  const xpInLevel = totalXp % XP_PER_LEVEL;

  return (
    <Card padded={false}>
      <PetRoom
        name={pet.name}
        species={pet.species}
        accessories={pet.accessories}
        stage={getPetStage(level)}
        size={children ? sizeBesideBubble : PET_SIZES.centered}
        celebrationCount={totalXp}
        isStacked={isStacked}
      >
        {children ? <SpeechBubble isAbovePet={isStacked}>{children}</SpeechBubble> : null}
      </PetRoom>
      <View style={styles.footer}>
        <View style={styles.labels}>
          <AppText
            variant="bodyStrong"
            style={styles.name}
          >{`${pet.name} · Level ${level}`}</AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
          >{`${XP_PER_LEVEL - xpInLevel} XP to level ${level + 1}`}</AppText>
        </View>
        <ProgressBar
          progress={xpInLevel / XP_PER_LEVEL}
          label={`Progress to level ${level + 1}`}
          color="reward"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 6, padding: CARD_PADDING, paddingTop: 10 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
