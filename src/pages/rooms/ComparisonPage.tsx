import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ComparisonGuard } from '@/components/rooms/comparison/ComparisonGuard';
import { ComparisonSlider } from '@/components/rooms/comparison/ComparisonSlider';
import { SideBySide } from '@/components/rooms/comparison/SideBySide';
import { RecordNotFoundScreen } from '@/components/rooms/RecordNotFoundScreen';
import { useTimeline } from '@/hooks/rooms/useRoomQueries';
import { describeComparison, findComparison } from '@/logic/rooms/photos';

export function ComparisonPage(): ReactElement {
  const { roomId, afterPhotoId } = useLocalSearchParams<{
    roomId: string;
    afterPhotoId?: string;
  }>();
  const comparison = findComparison(useTimeline(roomId), afterPhotoId);
  if (!comparison) return <RecordNotFoundScreen noun="photo" />;

  const description = describeComparison(comparison);
  const params = { beforePhotoId: comparison.before.id, afterPhotoId: comparison.after.id };

  return (
    <Screen
      title="Before and after"
      footer={
        <Button
          variant="secondary"
          icon="people"
          label="Share with the community"
          onPress={() => router.navigate({ pathname: '/community/compose', params })}
        />
      }
    >
      <SideBySide comparison={comparison} />
      {description !== undefined && <Notice icon="sunny" message={description} />}
      <ComparisonGuard
        comparison={comparison}
        fallback={
          <Notice
            icon="phone-portrait"
            message="A photo that wasn’t sent to Sunpatch only shows on the phone that took it."
          />
        }
      >
        <SectionHeader
          title="Slide to compare"
          caption="Drag the handle, or tap anywhere on the photo"
        />
        <ComparisonSlider comparison={comparison} minAspectRatio={3 / 4} />
      </ComparisonGuard>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        Nothing is shared until you check it and post it.
      </AppText>
    </Screen>
  );
}
