import type { Schemas } from './records';

export type PetStage = Schemas['ProgressSnapshot']['stage'];

export const XP_PER_LEVEL = 100;

export function calculateLevel(totalXp: number): number {
  return Math.floor(totalXp / XP_PER_LEVEL) + 1;
}

export function getPetStage(level: number): PetStage {
  if (level >= 11) return 'adult';
  if (level >= 6) return 'young';
  if (level >= 3) return 'baby';
  return 'egg';
}
