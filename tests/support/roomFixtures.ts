import type { RecordOf } from '@/logic/records';
import type { RecordStore } from '@/storage/recordStore';

export const ROOM_ID = 'room-1';
export const ROOM_ROUTE = `/rooms/${ROOM_ID}`;

export function seedRoom(store: RecordStore, overrides: Partial<RecordOf<'room'>> = {}) {
  return store.saveRecord('room', {
    id: ROOM_ID,
    name: 'Living room',
    planPreferences: {},
    createdAt: '2026-01-01T10:00:00.000Z',
    ...overrides,
  });
}

/** Saves a before photo at severity 4. It has no file and no upload. */
export function seedPhoto(store: RecordStore, overrides: Partial<RecordOf<'roomPhoto'>> = {}) {
  return store.saveRecord('roomPhoto', {
    id: 'photo-1',
    roomId: ROOM_ID,
    kind: 'before',
    width: 1024,
    height: 768,
    takenAt: '2026-01-02T10:00:00.000Z',
    mediaId: null,
    analysisStatus: 'done',
    analysisAttemptId: null,
    analysisErrorCode: null,
    severity: 4,
    severitySource: 'analyser',
    summary: 'This room is holding a lot. A safe way through is a kind place to begin.',
    startRegion: null,
    retakeReason: null,
    isPlanRequested: false,
    suggestedSteps: [],
    ...overrides,
  });
}

export function createSuggestedSteps(texts: string[]) {
  return texts.map((text, index) => ({
    order: index + 1,
    text,
    detail: null,
    estMinutes: 10,
    area: null,
  }));
}

/** Saves an active plan from photo-1, and returns its steps. */
export function seedPlan(store: RecordStore, texts = ['Free one seat', 'Sort one shelf']) {
  store.saveRecord('plan', {
    id: 'plan-1',
    roomId: ROOM_ID,
    sourcePhotoId: 'photo-1',
    status: 'active',
    createdAt: '2026-01-02T10:00:00.000Z',
  });
  return createSuggestedSteps(texts).map((step) =>
    store.saveRecord('planStep', {
      ...step,
      id: `step-${step.order}`,
      planId: 'plan-1',
      isSkipped: false,
      isEdited: false,
    }),
  );
}

export function seedRoomWithPlan(store: RecordStore) {
  seedRoom(store);
  seedPhoto(store);
  return seedPlan(store);
}
