import {
  type Content,
  getTargetType,
  isReply,
  type Post,
  type Reply,
  type ReportReason,
} from '@/logic/community/content';
import type { Schemas } from '@/logic/records';
import type { ApiClient } from '@/services/api/client';
import { getHttpStatus } from '@/services/api/errors';

/** Resolves to null if the post is deleted, hidden or by a blocked member. */
export async function fetchPost(api: ApiClient, postId: string): Promise<Post | null> {
  try {
    return (await api.get<Post>(`/posts/${encodeURIComponent(postId)}`)).data;
  } catch (error) {
    if (getHttpStatus(error) === 404) return null;
    throw error;
  }
}

export async function createPost(api: ApiClient, body: Schemas['PostRequest']): Promise<Post> {
  return (await api.post<Post>('/posts', body)).data;
}

export async function createReply(
  api: ApiClient,
  postId: string,
  body: Schemas['ReplyRequest'],
): Promise<Reply> {
  return (await api.post<Reply>(`/posts/${postId}/replies`, body)).data;
}

export async function deleteContent(api: ApiClient, content: Content): Promise<void> {
  await api.delete(`/${isReply(content) ? 'replies' : 'posts'}/${content.id}`);
}

export async function setHeart(api: ApiClient, postId: string, isHearted: boolean): Promise<void> {
  await api.request({ method: isHearted ? 'put' : 'delete', url: `/posts/${postId}/heart` });
}

export async function markRepliesRead(api: ApiClient, postId: string): Promise<void> {
  await api.put(`/posts/${postId}/read`);
}

/** Resolves to false if the member had already reported `content`. */
export async function reportContent(
  api: ApiClient,
  content: Content,
  reason: ReportReason,
): Promise<boolean> {
  const body: Schemas['ReportRequest'] = {
    targetType: getTargetType(content),
    targetId: content.id,
    reason,
  };
  return (await api.post('/reports', body)).status === 201;
}

export async function blockMember(api: ApiClient, blockedId: string): Promise<void> {
  await api.post('/blocks', { blockedId } satisfies Schemas['BlockRequest']);
}

export async function unblockMember(api: ApiClient, blockedId: string): Promise<void> {
  await api.delete(`/blocks/${blockedId}`);
}

export async function dismissNotice(api: ApiClient, noticeId: number): Promise<void> {
  await api.delete(`/notices/${noticeId}`);
}

export async function deleteUnpublishedMedia(api: ApiClient, mediaId: string): Promise<void> {
  await api.delete(`/media/${mediaId}`);
}

/** Resolves to the copy that replaces `mediaId`. */
export async function coverMediaRegions(
  api: ApiClient,
  mediaId: string,
  body: Schemas['CoverRequest'],
): Promise<Schemas['CoverResponse']> {
  return (await api.post<Schemas['CoverResponse']>(`/media/${mediaId}/covers`, body)).data;
}
