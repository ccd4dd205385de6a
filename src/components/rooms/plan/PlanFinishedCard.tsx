import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MemberPet } from '@/components/pet/MemberPet';
import { SideBySide } from '@/components/rooms/comparison/SideBySide';
import { useTimeline } from '@/hooks/rooms/useRoomQueries';
import { getAnalysePath, getComparisonPath } from '@/logic/rooms/paths';
import { findAfterPhoto, findComparison } from '@/logic/rooms/photos';
import type { Plan } from '@/logic/rooms/plans';

/** Asks for an after photo, then shows it beside the before photo. */
export function PlanFinishedCard({ plan }: { plan: Plan }): ReactElement {
  const timeline = useTimeline(plan.roomId);
  const afterPhoto = findAfterPhoto(timeline, plan.createdAt);
  const comparison = afterPhoto && findComparison(timeline, afterPhoto.id);

  return (
    <>
      <Card variant="accent">
        <View style={styles.pet}>
          <MemberPet size={104} />
        </View>
        <AppText variant="heading" role="heading" align="center">
          You finished this plan
        </AppText>
        <AppText align="center">
          {afterPhoto
            ? 'Take a moment to enjoy the room you made.'
            : 'Would you like to take an after photo? Change is easier to see side by side.'}
        </AppText>
        {!afterPhoto && (
          <Button
            icon="camera"
            label="Take an after photo"
            onPress={() => router.navigate(getAnalysePath(plan.roomId, 'after'))}
          />
        )}
        {comparison && (
          <Button
            label="See before and after"
            onPress={() => router.navigate(getComparisonPath(comparison.after))}
          />
        )}
      </Card>
      {comparison && <SideBySide comparison={comparison} />}
    </>
  );
}

const styles = StyleSheet.create({ pet: { alignItems: 'center' } });
