import { getProgress } from '@/services/xpAwards';

import { ROOM_ID, seedRoomWithPlan } from '../../../tests/support/roomFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { abandonActivePlans } from './plans';
import { addPlanStep, setPlanStepCompleted, setPlanStepSkipped } from './planSteps';
import { deleteRoom } from './rooms';

let store;
let steps;

beforeEach(() => {
  store = createOnboardedStore();
  steps = seedRoomWithPlan(store);
});

function completeAllSteps() {
  for (const step of steps) setPlanStepCompleted(store, step.id, true);
}

function getPlanStatus() {
  return store.getRecord('plan', 'plan-1').status;
}

it('awards the XP of a step once', () => {
  setPlanStepCompleted(store, 'step-1', true);
  setPlanStepCompleted(store, 'step-1', true);

  expect(getProgress(store).totalXp).toBe(5);
});

it('removes the XP of an uncompleted step', () => {
  setPlanStepCompleted(store, 'step-1', true);
  setPlanStepCompleted(store, 'step-1', false);

  expect(getProgress(store).totalXp).toBe(0);
});

it('awards no XP for a skipped step', () => {
  setPlanStepSkipped(store, steps[0], true);

  expect(getProgress(store).totalXp).toBe(0);
});

it('completes the plan with its last step', () => {
  completeAllSteps();

  expect(getPlanStatus()).toBe('completed');
});

it('keeps the plan active when every step is skipped', () => {
  for (const step of steps) setPlanStepSkipped(store, step, true);

  expect(getPlanStatus()).toBe('active');
});

it('reactivates a completed plan when a step is added', () => {
  completeAllSteps();

  addPlanStep(store, 'plan-1', { text: 'The piano', estMinutes: 5 });

  expect(getPlanStatus()).toBe('active');
});

it('keeps an abandoned plan abandoned when a step is completed', () => {
  abandonActivePlans(store, ROOM_ID);

  setPlanStepCompleted(store, 'step-1', true);

  expect(getPlanStatus()).toBe('abandoned');
});

it('deletes the steps of a deleted room', () => {
  completeAllSteps();

  deleteRoom(store, ROOM_ID);

  expect(store.listRecords('planStep')).toEqual([]);
});

it('keeps the XP of steps when their room is deleted', () => {
  completeAllSteps();

  deleteRoom(store, ROOM_ID);

  expect(getProgress(store).totalXp).toBe(10);
});
