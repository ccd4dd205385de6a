import type { Region, Size } from '@/logic/photos/geometry';
import type { Schemas } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

import type { Category } from './content';

export interface DraftPhoto extends Size {
  /** Names the local file, which exists until the upload succeeds. */
  photoId: string;
  upload: PhotoUpload | null;
  /** Regions that the member has marked, but that the server has not blurred yet. */
  pendingCovers: Region[];
}

export type PhotoUpload = Schemas['Media'] & { blurFaces: boolean };

/** An unsent post or reply. */
export interface ContentDraft {
  /** Set at the first attempt and sent with every retry, so the server stores the content once. */
  contentId: string | null;
  /** A reply ignores it. */
  category: Category;
  text: string;
  photos: DraftPhoto[];
}

export interface DraftLimits {
  maxLength: number;
  maxPhotoCount: number;
}

export const EMPTY_DRAFT: ContentDraft = {
  contentId: null,
  category: 'wins',
  text: '',
  photos: [],
};
export const POST_LIMITS: DraftLimits = { maxLength: 2000, maxPhotoCount: 4 };
export const REPLY_LIMITS: DraftLimits = { maxLength: 1000, maxPhotoCount: 1 };

export const POST_DRAFT_KEY = 'communityPost';

export function getReplyDraftKey(postId: string): string {
  return `communityReply:${postId}`;
}

/** Returns the member-facing reason that the text of `draft` cannot be sent, if there is one. */
export function getTextError(draft: ContentDraft, { maxLength }: DraftLimits): string | undefined {
  const schema = createTextSchema({
    minLength: draft.photos.length > 0 ? 0 : 1,
    maxLength,
    tooShortMessage: 'Please add a few words or a photo.',
  });
  return schema.safeParse(draft.text).error?.issues[0]?.message;
}

/** Returns the member-facing reason that the photos of `draft` cannot be sent, if there is one. */
export function getPhotoError({ photos }: ContentDraft): string | undefined {
  if (photos.some(({ upload }) => upload === null)) {
    return 'A photo hasn’t finished uploading. Please wait for it, or remove it.';
  }
  if (photos.some(({ pendingCovers }) => pendingCovers.length > 0)) {
    return 'A photo has areas that aren’t blurred yet. Please open it to finish.';
  }
  return undefined;
}

export function getUploadedMediaIds(draft: ContentDraft): string[] {
  return draft.photos.flatMap(({ upload }) => (upload ? [upload.mediaId] : []));
}
