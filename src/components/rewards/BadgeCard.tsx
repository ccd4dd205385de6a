import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Badge } from '@/data/badges';
import { useProfile } from '@/hooks/useProfile';
import { useRecord, useStoreSelector } from '@/hooks/useRecords';
import { formatShortDateWithYear, getLocalDate } from '@/logic/dates';
import { getBadgeProgress } from '@/services/rewards/badges';
import { spacing } from '@/theme/tokens';

import { BadgeMedal } from './BadgeMedal';

function BadgeProgress({ badge }: { badge: Badge }): ReactElement {
  const progress = useStoreSelector((store) => getBadgeProgress(store, badge));
  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={progress / badge.target}
        label={`Progress to ${badge.title}`}
        style={styles.progressBar}
      />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
      >{`${progress} of ${badge.target} ${badge.unit}`}</AppText>
    </View>
  );
}

export function BadgeCard({ badge }: { badge: Badge }): ReactElement {
  const userBadge = useRecord('userBadge', badge.id);
  const { timezone } = useProfile();
  const earnedDate = userBadge && getLocalDate(userBadge.earnedAt, timezone);

  return (
    <Card style={styles.card}>
      <BadgeMedal badgeId={badge.id} size={72} isLocked={!userBadge} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{badge.title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.rule}>
          {badge.rule}
        </AppText>
        {earnedDate ? (
          <Pill
            icon="checkmark"
            label={`Earned ${formatShortDateWithYear(earnedDate)}`}
            style={styles.earnedPill}
          />
        ) : (
          <BadgeProgress badge={badge} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  rule: { marginBottom: 6 },
  earnedPill: { alignSelf: 'flex-start' },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  progressBar: { flexGrow: 1, flexBasis: 60 },
});
