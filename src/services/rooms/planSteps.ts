import type { PlanStep, StepFormValues } from '@/logic/rooms/plans';
import { createId } from '@/services/ids';
import { grantXp, revokeXp } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

import { getPlanProgress, listPlanSteps } from './roomQueries';

/** Completes or reactivates the plan according to its steps, if it is its room's current plan. */
function updatePlanStatus(store: RecordStore, planId: string): void {
  const plan = store.getRecord('plan', planId);
  const progress = plan && getPlanProgress(store, plan.roomId);
  if (progress?.plan.id !== planId) return;
  const status = progress.isFinished ? 'completed' : 'active';
  if (status !== progress.plan.status) store.updateRecord('plan', planId, { status });
}

export function setPlanStepCompleted(
  store: RecordStore,
  stepId: string,
  isCompleted: boolean,
): void {
  const step = store.getRecord('planStep', stepId);
  if (!step) return;
  if (step.isSkipped) store.updateRecord('planStep', stepId, { isSkipped: false });
  if (isCompleted) grantXp(store, 'plan_step', stepId);
  else revokeXp(store, 'plan_step', stepId);
  updatePlanStatus(store, step.planId);
}

export function setPlanStepSkipped(store: RecordStore, step: PlanStep, isSkipped: boolean): void {
  store.updateRecord('planStep', step.id, { isSkipped });
  updatePlanStatus(store, step.planId);
}

export function addPlanStep(store: RecordStore, planId: string, values: StepFormValues): void {
  const lastOrder = Math.max(0, ...listPlanSteps(store, planId).map((step) => step.order));
  store.saveRecord('planStep', {
    ...values,
    id: createId(),
    planId,
    order: lastOrder + 1,
    detail: null,
    area: null,
    isSkipped: false,
    isEdited: true,
  });
  updatePlanStatus(store, planId);
}

/** A changed `text` clears `detail` and `area`, which describe the original text. */
export function editPlanStep(store: RecordStore, step: PlanStep, values: StepFormValues): void {
  const clearedFields = values.text === step.text ? {} : { detail: null, area: null };
  store.updateRecord('planStep', step.id, { ...values, ...clearedFields, isEdited: true });
}
