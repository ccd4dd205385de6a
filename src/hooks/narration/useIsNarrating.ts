import { useStore } from 'zustand';

import { narrationStore } from '@/services/narration/narrator';

export function useIsNarrating(): boolean {
  return useStore(narrationStore, ({ activeNarration }) => activeNarration !== null);
}
