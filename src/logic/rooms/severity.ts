export const SEVERITY_LEVELS = [
  { severity: 1, word: 'Clear', description: 'Floor and surfaces are free' },
  { severity: 2, word: 'Mild', description: 'Things about, furniture usable' },
  { severity: 3, word: 'Moderate', description: 'Piles on the floor or furniture' },
  { severity: 4, word: 'Heavy', description: 'Narrow paths, table-high piles' },
  { severity: 5, word: 'Severe', description: 'Taller piles, hard to get in' },
] as const;

export const MIN_SEVERITY = 1;
export const MAX_SEVERITY = 5;

function getSeverityLevel(severity: number): (typeof SEVERITY_LEVELS)[number] {
  const level = SEVERITY_LEVELS.find((candidate) => candidate.severity === severity);
  if (!level) throw new RangeError(`severity must be between 1 and 5, got ${severity}`);
  return level;
}

/** Throws a RangeError unless `severity` is an integer from 1 to 5. */
export function validateSeverity(severity: number): void {
  getSeverityLevel(severity);
}

export function getSeverityWord(severity: number): string {
  return getSeverityLevel(severity).word;
}

/** Returns the number and its word, for example "2 · Mild". */
export function formatSeverity(severity: number): string {
  return `${severity} · ${getSeverityWord(severity)}`;
}

export function describeSeverityChange(earlierSeverity: number, laterSeverity: number): string {
  const change = `From ${earlierSeverity} to ${laterSeverity}.`;
  if (laterSeverity < earlierSeverity) return `${change} You’ve made real room here.`;
  if (laterSeverity > earlierSeverity) {
    return `${change} A room can look fuller mid-sort, or from another angle. Every step still counts.`;
  }
  return `Steady at ${laterSeverity}. Small steps count long before a rating moves.`;
}
