import { z } from 'zod/v3';

import { groupBy, memoizeByReference, sortBy } from '@/logic/collections';
import { formatCount } from '@/logic/formatting';
import { calculateSum } from '@/logic/numbers';
import type { RecordOf, Schemas } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

import type { RoomPhoto } from './photos';

export type Plan = RecordOf<'plan'>;
export type PlanStep = RecordOf<'planStep'>;
export type SuggestedStep = Schemas['SuggestedStep'];

export interface PlanProgress {
  plan: Plan;
  /** In order, skipped steps included. */
  steps: readonly PlanStep[];
  /** The steps that are neither done nor skipped, in order. */
  remainingSteps: readonly PlanStep[];
  completedCount: number;
  /** The number of steps that are done or remaining. */
  totalCount: number;
  isFinished: boolean;
}

export const MAX_STEP_TEXT_LENGTH = 80;

export const stepFormSchema = z.object({
  text: createTextSchema({
    minLength: 1,
    maxLength: MAX_STEP_TEXT_LENGTH,
    tooShortMessage: 'Name one small area, like a shelf or a drawer.',
  }),
  estMinutes: z.number(),
});

export type StepFormValues = z.infer<typeof stepFormSchema>;

export const groupPlansByRoomId = memoizeByReference((plans: readonly Plan[]) =>
  groupBy(plans, (plan) => plan.roomId),
);

export const groupStepsByPlanId = memoizeByReference((steps: readonly PlanStep[]) =>
  groupBy(steps, (step) => step.planId),
);

/**
 * Returns the newest active plan of a room, or else its last plan if that was completed.
 * Two offline phones can each create an active plan.
 */
export function findCurrentPlan(roomPlans: readonly Plan[]): Plan | undefined {
  const plans = sortBy(roomPlans, (plan) => plan.createdAt + plan.id, 'descending');
  const plan = plans.find(({ status }) => status === 'active') ?? plans[0];
  return plan?.status === 'abandoned' ? undefined : plan;
}

export function calculatePlanProgress(
  plan: Plan,
  unorderedSteps: readonly PlanStep[],
  isCompleted: (step: PlanStep) => boolean,
): PlanProgress {
  const steps = sortBy(unorderedSteps, (step) => step.order);
  const remainingSteps = steps.filter((step) => !step.isSkipped && !isCompleted(step));
  const completedCount = steps.filter(isCompleted).length;
  const totalCount = completedCount + remainingSteps.length;
  const isFinished = completedCount > 0 && remainingSteps.length === 0;
  return { plan, steps, remainingSteps, completedCount, totalCount, isFinished };
}

/** Returns true if the member has not completed, skipped, edited or added a step. */
export function isPlanUnmodified({ steps, remainingSteps }: PlanProgress): boolean {
  return remainingSteps.length === steps.length && steps.every((step) => !step.isEdited);
}

export function hasRemainingSteps(progress: PlanProgress | undefined): boolean {
  return progress !== undefined && progress.remainingSteps.length > 0;
}

/** Returns the steps from `photo` that are suggested, or that remain in the room's current plan. */
export function listRemainingPhotoSteps(
  photo: RoomPhoto,
  progress: PlanProgress | undefined,
): readonly SuggestedStep[] {
  if (photo.suggestedSteps.length > 0) return photo.suggestedSteps;
  return progress?.plan.sourcePhotoId === photo.id ? progress.remainingSteps : [];
}

export function describeStep({ estMinutes, area }: SuggestedStep): string {
  return area ? `${estMinutes} min · ${area}` : `${estMinutes} min`;
}

export function describeSteps(steps: readonly SuggestedStep[]): string {
  const totalMinutes = calculateSum(steps.map((step) => step.estMinutes));
  const roundedMinutes = Math.ceil(totalMinutes / 5) * 5;
  return `${formatCount(steps.length, 'step')} · about ${roundedMinutes} minutes, on any days you like`;
}

export function describePlanProgress({ completedCount, totalCount }: PlanProgress): string {
  if (totalCount === 0) return 'Every step is skipped';
  if (completedCount === 0) return `${formatCount(totalCount, 'small step')} ready`;
  return `${completedCount} of ${formatCount(totalCount, 'step')} done`;
}
