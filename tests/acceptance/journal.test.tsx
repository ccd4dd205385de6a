import { act, screen } from '@testing-library/react-native';

import { PROFILE_ID } from '@/logic/records';
import { editJournalEntry } from '@/services/journal/entries';

import { createAccount, openHeadlessSession, seedAccount } from '../support/accounts';
import { fillField, pressButton, setSystemDate } from '../support/interactions';
import { seedJournalEntry } from '../support/learnFixtures';
import { renderApp } from '../support/renderApp';

it('regression case 3: an entry stays under 10 January after a move from Berlin to Los Angeles', async () => {
  const app = await renderApp({
    route: '/journal/new?mood=3',
    profile: { timezone: 'Europe/Berlin' },
  });
  setSystemDate('2027-01-09T23:30:00Z');
  await fillField('What’s on your mind?', 'Half past midnight');
  await pressButton('Save');
  await screen.findByText('Saved to your journal');

  await act(async () =>
    app.store.updateRecord('profile', PROFILE_ID, { timezone: 'America/Los_Angeles' }),
  );
  await app.restart('/journal');

  expect(await screen.findByRole('heading', { name: 'Sunday 10 January' })).toBeOnTheScreen();
});

describe.each(['deletion', 'edit'])('when the %s syncs first', (firstChange) => {
  const ENTRY_ID = 'shared-entry';
  const HOUR_MS = 3_600_000;

  /** Makes both changes offline, syncs, and returns the entry's text on each phone. */
  async function resolveConflict({ deletedHoursAgo, editedHoursAgo }) {
    const nowMs = Date.now();
    function runInPast(hoursAgo, change) {
      setSystemDate(nowMs - hoursAgo * HOUR_MS);
      change();
      jest.useRealTimers();
    }
    const account = await createAccount();
    await seedAccount(account, (store) =>
      runInPast(3, () => seedJournalEntry(store, { id: ENTRY_ID, text: 'Original' })),
    );
    const phoneA = await openHeadlessSession(account);
    const phoneB = await openHeadlessSession(account);
    const entry = phoneB.store.getRecord('journalEntry', ENTRY_ID);

    runInPast(deletedHoursAgo, () => phoneA.store.deleteRecord('journalEntry', ENTRY_ID));
    runInPast(editedHoursAgo, () =>
      editJournalEntry(phoneB.store, entry, { ...entry, text: 'Edited on B' }),
    );
    const syncOrder =
      firstChange === 'deletion' ? [phoneA, phoneB, phoneA] : [phoneB, phoneA, phoneB];
    for (const phone of syncOrder) await phone.sync.syncRecordsOrThrow();

    return [phoneA, phoneB].map(({ store }) => store.getRecord('journalEntry', ENTRY_ID)?.text);
  }

  it('regression case 7: an edit made an hour after a deletion survives', async () => {
    const texts = await resolveConflict({ deletedHoursAgo: 2, editedHoursAgo: 1 });

    expect(texts).toEqual(['Edited on B', 'Edited on B']);
  });

  it('regression case 7: a deletion made an hour after an edit removes the entry', async () => {
    const texts = await resolveConflict({ deletedHoursAgo: 1, editedHoursAgo: 2 });

    expect(texts).toEqual([undefined, undefined]);
  });
});
