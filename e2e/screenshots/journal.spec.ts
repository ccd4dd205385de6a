import { test } from '@playwright/test';

import { addLocalDays } from '@/logic/dates';
import { getToday } from '@/services/profile';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import {
  getExampleAnswers,
  seedJournalEntry,
  THOUGHT_RECORD_ID,
} from '../../tests/support/learnFixtures';
import { clickButton, clickRadio, loadRoute, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const ENTRIES = [
  {
    daysAgo: 0,
    mood: 4,
    text: 'Had my tea at the table for the first time since spring. Only one end of it, but I sat there a long while.',
  },
  {
    daysAgo: 0,
    mood: 3,
    exerciseId: THOUGHT_RECORD_ID,
    answers: getExampleAnswers(THOUGHT_RECORD_ID),
  },
  { daysAgo: 1, mood: 2 },
  { daysAgo: 4, mood: 5, text: 'Met Zoë at the café and walked straight past the charity shop.' },
];

test('an empty journal', async ({ page }) => {
  await openApp(page, '/journal', await createAccount());
  await page.getByText('Your reflections will appear here').waitFor();
  await captureScreen(page, 'journal/empty');

  await clickButton(page, 'Write my first entry');
  await captureScreen(page, 'journal/new');

  await page.getByRole('textbox').fill('Opened three letters. None of them was frightening.');
  await clickButton(page, 'Save');
  await captureScreen(page, 'journal/new-error');

  await clickRadio(page, 'Hard');
  await captureScreen(page, 'journal/new-hard-mood');

  await clickButton(page, 'Back');
  await captureScreen(page, 'journal/empty-with-draft');

  await loadRoute(page, '/journal/unknown');
  await captureScreen(page, 'journal/not-found');
});

test('a journal with entries', async ({ page }) => {
  const account = await createAccount();
  await seedAccount(account, (store) => {
    for (const { daysAgo, ...entry } of ENTRIES) {
      seedJournalEntry(store, { ...entry, entryDate: addLocalDays(getToday(store), -daysAgo) });
    }
  });
  await openApp(page, '/journal', account);
  await page.getByText('Yesterday').waitFor();
  await captureScreen(page, 'journal/list');

  await page.getByRole('textbox').fill('cafe');
  await captureScreen(page, 'journal/search');

  await page.getByRole('textbox').fill('attic');
  await captureScreen(page, 'journal/search-empty');

  await clickButton(page, 'Clear search');
  await clickButton(page, /When one small change/);
  await captureScreen(page, 'journal/entry');

  await clickButton(page, 'Edit entry');
  await captureScreen(page, 'journal/edit');

  await clickButton(page, 'Back');
  await clickButton(page, 'Delete entry');
  await captureScreen(page, 'journal/deleted');
});

test('an unsaved edit of an entry that another phone deleted', async ({ page }) => {
  const account = await createAccount();
  await seedAccount(account, (store) => {
    seedJournalEntry(store, { id: 'edited' });
    seedJournalEntry(store, { text: 'Opened three letters.' });
  });
  await openApp(page, '/journal/edited/edit', account);
  await page.getByRole('textbox').fill('Rang the plumber.');
  await seedAccount(account, (store) => store.deleteRecord('journalEntry', 'edited'));
  await loadRoute(page, '/journal');
  await page.getByText('was deleted on another phone').waitFor();
  await captureScreen(page, 'journal/list-with-draft');
});
