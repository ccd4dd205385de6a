import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TrendChart } from '@/components/common/TrendChart';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { describeSeverityChange, MAX_SEVERITY, MIN_SEVERITY } from '@/logic/rooms/severity';

import { SeverityPill } from './SeverityPill';

/** Renders nothing until `timeline` has two rated photos. */
export function SeverityChartCard({ timeline }: { timeline: readonly RoomPhoto[] }): ReactNode {
  const { formatPhotoDate } = usePhotoLabels();
  const ratedPhotos = timeline.filter(isRated);
  const firstPhoto = ratedPhotos[0];
  const latestPhoto = ratedPhotos.at(-1);
  if (!firstPhoto || !latestPhoto || firstPhoto === latestPhoto) return null;

  return (
    <Card>
      <SectionHeader
        title={latestPhoto.severity < firstPhoto.severity ? 'More room over time' : 'Over time'}
        action={<SeverityPill severity={latestPhoto.severity} />}
      />
      <TrendChart
        label="Severity over time"
        points={ratedPhotos.map((photo) => ({
          label: formatPhotoDate(photo),
          value: photo.severity,
        }))}
        min={MIN_SEVERITY}
        max={MAX_SEVERITY}
        summary={describeSeverityChange(firstPhoto.severity, latestPhoto.severity)}
      />
    </Card>
  );
}
