import { isAxiosError } from 'axios';

import type { Schemas } from '@/logic/records';

export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<Schemas['ApiError'] | null>(error) ? error.response?.data?.code : undefined;
}

/** Returns true if the request got no response. A timeout counts as no response. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Returns member-facing text for `error`. `messagesByCode` gives a feature's own wording. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Readonly<Record<string, string>> = {},
): string {
  if (isConnectionError(error)) {
    return "Can't reach the server. Please check your connection and try again.";
  }
  const featureMessage = messagesByCode[getErrorCode(error) ?? ''];
  if (featureMessage) return featureMessage;

  const status = getHttpStatus(error) ?? 0;
  if (status === 429) return 'That was a lot of tries in a short time. Please try again later.';
  if (status >= 500) return 'Sunpatch is having trouble just now. Please try again in a moment.';
  return "That didn't work. Nothing is lost, so please try again.";
}
