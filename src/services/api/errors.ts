import { isAxiosError } from 'axios';

import type { Schemas } from '@/logic/records';

export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The body is partial, because a proxy can answer with another shape. */
function getErrorBody(error: unknown): Partial<Schemas['ApiError']> {
  return (isAxiosError(error) && error.response?.data) || {};
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error).code;
}

export function getFieldErrorMessage(error: unknown, fieldName: string): string | undefined {
  return getErrorBody(error).fields?.[fieldName]?.[0];
}

/** Returns true if the request got no response. A timeout counts as no response. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Returns member-facing text for `error`. `messagesByCode` overrides the server's message. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Readonly<Record<string, string>> = {},
): string {
  if (isConnectionError(error)) {
    return "Can't reach the server. Please check your connection and try again.";
  }
  const { code = '', message } = getErrorBody(error);
  return (
    messagesByCode[code] ??
    message ??
    'Something went wrong just now. Nothing is lost, so please try again.'
  );
}
