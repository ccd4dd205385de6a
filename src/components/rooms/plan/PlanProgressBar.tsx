import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/common/ProgressBar';
import type { PlanProgress } from '@/logic/rooms/plans';

export function PlanProgressBar({ progress }: { progress: PlanProgress }): ReactElement {
  return (
    <ProgressBar
      label="Plan progress"
      progress={progress.completedCount / Math.max(1, progress.totalCount)}
    />
  );
}
