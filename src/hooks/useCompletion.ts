import { AccessibilityInfo } from 'react-native';

import { XP_AMOUNTS, type XpSourceType } from '@/logic/xp';
import { isSourceCompleted } from '@/services/xpAwards';

import { useStoreSelector } from './useRecords';
import { useServices } from './useServices';

export function useIsCompleted(sourceType: XpSourceType, sourceId: string): boolean {
  return useStoreSelector((store) => isSourceCompleted(store, sourceType, sourceId));
}

/** Returns a function that plays the completion haptic and announces the XP to screen readers. */
export function useCompletionFeedback(): (sourceType: XpSourceType) => void {
  const { haptics } = useServices();
  return (sourceType) => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`Done. You earned ${XP_AMOUNTS[sourceType]} XP.`);
  };
}
