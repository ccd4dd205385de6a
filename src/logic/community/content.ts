import type { Schemas } from '@/logic/records';

export type Post = Schemas['Post'];
export type Reply = Schemas['Reply'];
export type Content = Post | Reply;
export type Category = Post['category'];
export type TargetType = Schemas['ReportRequest']['targetType'];
export type ReportReason = Schemas['ReportRequest']['reason'];

export const CATEGORY_LABELS: Record<Category, string> = {
  wins: 'Wins',
  advice: 'Advice',
  encouragement: 'Encouragement',
};

export const CATEGORY_OPTIONS = (['wins', 'advice', 'encouragement'] as const).map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  unkind: 'Unkind',
  unsafe: 'Unsafe',
  spam: 'Spam',
  other: 'Something else',
};

export function parseCategory(text: string | undefined): Category | undefined {
  return CATEGORY_OPTIONS.find(({ value }) => value === text)?.value;
}

export function isReply(content: Content): content is Reply {
  return 'postId' in content;
}

export function getTargetType(content: Content): TargetType {
  return isReply(content) ? 'reply' : 'post';
}

export function getMediaIds(content: Content): string[] {
  if (!isReply(content)) return content.mediaIds;
  return content.mediaId ? [content.mediaId] : [];
}
