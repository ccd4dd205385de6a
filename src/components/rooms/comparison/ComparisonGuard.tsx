import type { ReactNode } from 'react';

import { useIsPhotoAvailable } from '@/hooks/rooms/useIsPhotoAvailable';
import type { PhotoComparison } from '@/logic/rooms/photos';

interface ComparisonGuardProps {
  comparison: PhotoComparison;
  children: ReactNode;
  /** Rendered in place of `children` if either photo is only on another phone. */
  fallback: ReactNode;
}

export function ComparisonGuard({
  comparison,
  children,
  fallback,
}: ComparisonGuardProps): ReactNode {
  const hasBeforePhoto = useIsPhotoAvailable(comparison.before);
  const hasAfterPhoto = useIsPhotoAvailable(comparison.after);
  return hasBeforePhoto && hasAfterPhoto ? children : fallback;
}
