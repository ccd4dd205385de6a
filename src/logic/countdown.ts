/** Formats `totalSeconds` as minutes and seconds, such as "90:00" or "0:05". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
