/** Returns `value` with thousands separators, for example "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns `count` with its noun, for example "1 day" or "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the truthy `parts`, for example "Kitchen · Done". */
export function joinCaptionParts(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
