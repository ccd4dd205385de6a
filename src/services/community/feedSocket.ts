import { calculateBackoffMs } from '@/logic/backoff';
import type { AppServices } from '@/services/device/appServices';

const RETRY_BACKOFF = { minDelayMs: 1_000, maxDelayMs: 30_000 };

/** `ready` follows each successful connection; events sent before it were missed. */
export type FeedEvent =
  | { type: 'ready' }
  | { type: 'post.created' | 'post.hidden'; postId: string }
  | { type: 'reply.created' | 'reply.hidden'; postId: string; replyId: string };

/** Exponential backoff with jitter, so that phones do not all reconnect at the same instant. */
function calculateRetryDelayMs(failureCount: number): number {
  return calculateBackoffMs(failureCount, RETRY_BACKOFF) * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/ws` open until the returned function is called. */
export function subscribeToFeedEvents(
  { apiUrl, openSocket }: Pick<AppServices, 'apiUrl' | 'openSocket'>,
  token: string,
  onEvent: (event: FeedEvent) => void,
): () => void {
  let socket: WebSocket;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      failureCount = 0;
      onEvent(JSON.parse(message.data));
    };
    socket.onclose = () => {
      retryTimeoutId = setTimeout(connectSocket, calculateRetryDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimeoutId);
    // Android ignores close() on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
