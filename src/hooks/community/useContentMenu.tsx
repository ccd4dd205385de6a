import type { ReactNode } from 'react';

import { ContentMenu } from '@/components/community/ContentMenu';
import { useSheetState } from '@/hooks/useSheetState';
import type { Content } from '@/logic/community/content';

interface ContentMenuControls {
  openMenu: (content: Content) => void;
  /** Render this outside the list, so that it stays open if its content leaves the list. */
  menu: ReactNode;
}

export function useContentMenu(onRemoved?: (content: Content) => void): ContentMenuControls {
  const { target, isVisible, openCount, openSheet, closeSheet } = useSheetState<Content>();
  return {
    openMenu: openSheet,
    menu: target && (
      <ContentMenu
        key={openCount}
        content={target}
        visible={isVisible}
        onClose={closeSheet}
        onRemoved={onRemoved}
      />
    ),
  };
}
