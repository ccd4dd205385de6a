import { test } from '@playwright/test';

import { addLocalDays } from '@/logic/dates';
import { getToday } from '@/services/profile';
import type { RecordStore } from '@/storage/recordStore';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import {
  seedMood,
  seedPause,
  seedRatedRoom,
  seedSortingSession,
} from '../../tests/support/insightFixtures';
import { seedActiveDates } from '../../tests/support/stores';
import { clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { scrollToHeading } from '../support/scroll';

const LEFT_ITEM_NAMES = [
  'Blue vase',
  'Wool',
  'Picture frames',
  'A boxed set of gardening encyclopaedias with only the second volume missing, £4.',
  'Teapot',
];

function seedHistory(store: RecordStore) {
  const getPastDate = (dayCount: number) => addLocalDays(getToday(store), -dayCount);
  seedActiveDates(store, [0, 1, 2, 4, 5, 7, 11, 12, 15, 20].map(getPastDate));
  [4, 5, 4, 3, 4, 2, 3, 1, 3, 2, 3, 2, 2, 2].forEach((mood, index) =>
    seedMood(store, getPastDate(index), mood),
  );
  seedRatedRoom(store, 'Kitchen', [4, 3, 2]);
  seedRatedRoom(store, 'The little bedroom at the top of stairs.', [5, 3]);
  seedRatedRoom(store, 'Hallway', [3]);
  [40, 55, 60, 75, 100].forEach((distress, index) =>
    seedSortingSession(store, getPastDate(index * 5), distress, index * 20),
  );
  for (const itemName of LEFT_ITEM_NAMES) seedPause(store, itemName, 'left');
  seedPause(store, 'Kettle', 'acquired');
}

function seedFirstDay(store: RecordStore) {
  seedMood(store, getToday(store), 3);
}

test('new member', async ({ page }) => {
  await openApp(page, '/progress', await createAccount());
  await page.getByText('Your progress will grow here').waitFor();
  await captureScreen(page, 'progress/empty');
});

for (const [state, seed] of Object.entries({ 'first-day': seedFirstDay, filled: seedHistory })) {
  test(state, async ({ page }) => {
    const account = await createAccount();
    await seedAccount(account, seed);
    await openApp(page, '/progress', account);
    await page.getByText('Your days').waitFor();
    await captureScreen(page, `progress/${state}-days`);

    await clickRadio(page, 'Mood');
    await scrollToHeading(page, 'Your days');
    await captureScreen(page, `progress/${state}-mood`);

    await scrollToHeading(page, 'Your rooms');
    await captureScreen(page, `progress/${state}-rooms`);

    await scrollToHeading(page, 'Before and after practice');
    await captureScreen(page, `progress/${state}-practice`);
  });
}
