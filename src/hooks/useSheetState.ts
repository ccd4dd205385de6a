import { useState } from 'react';

interface SheetState<Target> {
  /** The argument of the last `openSheet`. It remains set during the exit animation. */
  target: Target | undefined;
  isVisible: boolean;
  /** Use as the sheet's `key`, so that each opening mounts a new form. */
  openCount: number;
}

interface SheetControls<Target> extends SheetState<Target> {
  openSheet: (target: Target) => void;
  closeSheet: () => void;
}

export function useSheetState<Target>(): SheetControls<Target> {
  const [state, setState] = useState<SheetState<Target>>({
    target: undefined,
    isVisible: false,
    openCount: 0,
  });
  return {
    ...state,
    openSheet: (target) =>
      setState(({ openCount }) => ({ target, isVisible: true, openCount: openCount + 1 })),
    closeSheet: () => setState((previousState) => ({ ...previousState, isVisible: false })),
  };
}
