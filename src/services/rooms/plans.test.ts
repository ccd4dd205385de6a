import {
  createSuggestedSteps,
  ROOM_ID,
  seedPhoto,
  seedPlan,
} from '../../../tests/support/roomFixtures';
import { createOnboardedStore } from '../../../tests/support/stores';
import { saveSuggestedPlan } from './plans';
import { editPlanStep, setPlanStepCompleted, setPlanStepSkipped } from './planSteps';
import { getPlanProgress } from './roomQueries';

const SUGGESTION = {
  severity: 3,
  summary: 'Summary',
  startRegion: null,
  steps: createSuggestedSteps(['Suggested step']),
};
const LATER_PHOTO = { id: 'photo-2', takenAt: '2026-02-01T10:00:00.000Z' };

let store;
let photo;

beforeEach(() => {
  store = createOnboardedStore();
  photo = seedPhoto(store);
});

it('adopts the steps when the room has no plan', () => {
  saveSuggestedPlan(store, photo, SUGGESTION);

  expect(getPlanProgress(store, ROOM_ID).steps).toMatchObject(SUGGESTION.steps);
});

it('replaces an unmodified plan from the same photo', () => {
  seedPlan(store);

  saveSuggestedPlan(store, photo, SUGGESTION);

  expect(getPlanProgress(store, ROOM_ID).steps).toMatchObject(SUGGESTION.steps);
});

it.each([
  ['completed', (step) => setPlanStepCompleted(store, step.id, true)],
  ['skipped', (step) => setPlanStepSkipped(store, step, true)],
  ['edited', (step) => editPlanStep(store, step, { text: 'Edited', estMinutes: 5 })],
])('keeps a plan in which a step was %s', (_change, changeStep) => {
  changeStep(seedPlan(store)[0]);

  saveSuggestedPlan(store, photo, SUGGESTION);

  expect(getPlanProgress(store, ROOM_ID).plan.id).toBe('plan-1');
});

it('creates no plan from an after photo', () => {
  saveSuggestedPlan(store, seedPhoto(store, { ...LATER_PHOTO, kind: 'after' }), SUGGESTION);

  expect(store.listRecords('plan')).toEqual([]);
});

it('creates a plan from an after photo when the member requested one', () => {
  const afterPhoto = seedPhoto(store, { ...LATER_PHOTO, kind: 'after', isPlanRequested: true });

  saveSuggestedPlan(store, afterPhoto, SUGGESTION);

  expect(getPlanProgress(store, ROOM_ID).plan.sourcePhotoId).toBe(afterPhoto.id);
});

it('creates no plan from a photo that is not the latest', () => {
  seedPhoto(store, LATER_PHOTO);

  saveSuggestedPlan(store, photo, SUGGESTION);

  expect(store.listRecords('plan')).toEqual([]);
});

it('creates the same step ids on two phones', () => {
  const otherStore = createOnboardedStore();

  saveSuggestedPlan(store, photo, SUGGESTION);
  saveSuggestedPlan(otherStore, photo, SUGGESTION);

  expect(otherStore.listRecords('planStep')[0].id).toBe(store.listRecords('planStep')[0].id);
});
