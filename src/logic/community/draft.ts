import type { Region, Size } from '@/logic/photos/geometry';
import type { Schemas } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

import type { Category } from './content';

export interface DraftPhoto extends Size {
  /** Names the local file, which is kept with the draft so that it can be uploaded again. */
  photoId: string;
  upload: PhotoUpload | null;
  /** Regions that the member has marked, but that the server has not blurred yet. */
  pendingCovers: Region[];
  /** Regions that are blurred in `upload`. */
  appliedCovers: Region[];
}

export type PhotoUpload = Schemas['Media'] & { blurFaces: boolean };

/** An unsent post or reply. */
export interface ContentDraft {
  /** Set at the first attempt and sent with every retry, so the server stores the content once. */
  contentId: string | null;
  /** Null in a reply, and in a post until the member chooses one. */
  category: Category | null;
  text: string;
  photos: DraftPhoto[];
}

export interface DraftLimits {
  maxLength: number;
  maxPhotoCount: number;
}

export const EMPTY_DRAFT: ContentDraft = {
  contentId: null,
  category: null,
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

/** Returns null if `photo` has no upload, or one that was made before `blurFaces` was turned on. */
export function getUsableUpload({ upload }: DraftPhoto, blurFaces: boolean): PhotoUpload | null {
  return blurFaces && !upload?.blurFaces ? null : upload;
}

/** Returns the member-facing reason that the photos of `draft` cannot be sent, if there is one. */
export function getPhotoError({ photos }: ContentDraft, blurFaces: boolean): string | undefined {
  if (photos.some((photo) => getUsableUpload(photo, blurFaces) === null)) {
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
