import { randomUUID } from 'node:crypto';

import type { RecordStore } from '@/storage/recordStore';

import { seedJournalEntry } from './learnFixtures';
import { seedPhoto, seedRoom } from './roomFixtures';

function createEntryFields(entryDate: string) {
  return { id: randomUUID(), entryDate, createdAt: `${entryDate}T00:00:00.000Z` };
}

export function seedMood(store: RecordStore, entryDate: string, mood: number) {
  seedJournalEntry(store, { entryDate, mood });
}

/** Saves a session of 10 decisions and 1 undecided item. */
export function seedSortingSession(
  store: RecordStore,
  entryDate: string,
  distressBefore: number,
  distressAfter: number,
) {
  store.saveRecord('sortingSession', {
    ...createEntryFields(entryDate),
    planStepId: null,
    distressBefore,
    distressAfter,
    keepCount: 4,
    giveAwayCount: 2,
    recycleCount: 3,
    discardCount: 1,
    undecidedCount: 1,
    durationSeconds: 600,
  });
}

export function seedPause(store: RecordStore, itemName: string, choice: 'left' | 'acquired') {
  store.saveRecord('acquiringPause', {
    ...createEntryFields('2026-01-01'),
    itemName,
    urgeBefore: 70,
    urgeAfter: 40,
    answers: {},
    choice,
  });
}

/** Saves a room with one photo per value of `severities`, oldest first. */
export function seedRatedRoom(store: RecordStore, name: string, severities: number[]) {
  const room = seedRoom(store, { id: randomUUID(), name });
  severities.forEach((severity, photoIndex) => {
    const takenAt = new Date(Date.UTC(2026, 0, photoIndex + 1)).toISOString();
    seedPhoto(store, { id: randomUUID(), roomId: room.id, takenAt, severity });
  });
}
