import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { getMediaIds, type Content } from '@/logic/community/content';

import { ContentHeader } from './ContentHeader';

interface ContentCardProps {
  content: Content;
  onOpenMenu: (content: Content) => void;
  children?: ReactNode;
}

/** A post or reply in full. */
export function ContentCard({ content, onOpenMenu, children }: ContentCardProps): ReactElement {
  return (
    <Card>
      <ContentHeader content={content} onOpenMenu={onOpenMenu} />
      {content.text !== '' && <AppText selectable>{content.text}</AppText>}
      <PhotoGrid mediaIds={getMediaIds(content)} />
      {children}
    </Card>
  );
}
