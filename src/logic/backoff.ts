interface BackoffRange {
  minDelayMs: number;
  maxDelayMs: number;
}

/** Returns `minDelayMs` for `retryIndex` 0, and doubles it for each retry up to `maxDelayMs`. */
export function calculateBackoffMs(
  retryIndex: number,
  { minDelayMs, maxDelayMs }: BackoffRange,
): number {
  return Math.min(minDelayMs * 2 ** retryIndex, maxDelayMs);
}
