import { screen } from '@testing-library/react-native';

import { getProgress, grantXp } from '@/services/xpAwards';

import { openHeadlessSession, seedAccount } from '../support/accounts';
import { fillField, pressButton, pressControl } from '../support/interactions';
import {
  getExampleAnswers,
  getExercise,
  REFLECTION_ID,
  seedJournalEntry,
  THOUGHT_RECORD_ID,
} from '../support/learnFixtures';
import { renderApp } from '../support/renderApp';
import { countDrafts } from '../support/stores';

const TEXT_LABEL = 'What’s on your mind?';
const ENTRY_ID = 'entry';

function renderJournal(entries, route = '/journal') {
  return renderApp({
    route,
    seed: (store) => entries.forEach((entry) => seedJournalEntry(store, entry)),
  });
}

async function saveEntry() {
  await pressButton('Save');
  await screen.findByText('Saved to your journal');
}

describe('list', () => {
  it('lists entries newest first', async () => {
    await renderJournal([
      { text: 'Note from Monday', entryDate: '2027-01-04' },
      { text: 'Note from Wednesday', entryDate: '2027-01-06' },
    ]);

    const [firstExcerpt] = await screen.findAllByText(/^Note from/);

    expect(firstExcerpt).toHaveTextContent('Note from Wednesday');
  });

  it('renders only the first rows of 500 entries', async () => {
    await renderJournal(Array(500).fill({ text: 'A note' }));

    expect((await screen.findAllByText('A note')).length).toBeLessThan(30);
  });

  it('filters entries by a query in another case and without accents', async () => {
    await renderJournal([{ text: 'Tea at the café' }, { text: 'Sorted the hall' }]);

    await fillField('Search your journal', 'CAFE');

    await screen.findByText('1 entry found');
    expect(screen.getByText('Tea at the café')).toBeOnTheScreen();
    expect(screen.queryByText('Sorted the hall')).toBeNull();
  });

  it('shows the no-match state', async () => {
    await renderJournal([{ text: 'Sorted the hall' }]);

    await fillField('Search your journal', 'attic');

    expect(await screen.findByText('Nothing matches that yet')).toBeOnTheScreen();
  });
});

describe('new entry', () => {
  it('lists a saved free entry', async () => {
    await renderJournal([]);
    await pressButton('Write my first entry');

    await pressControl('radio', 'Low');
    await fillField(TEXT_LABEL, '<b>Tired</b> but trying 🌻');
    await saveEntry();

    expect(await screen.findByText('<b>Tired</b> but trying 🌻')).toBeOnTheScreen();
  });

  it('saves the mood chosen on Home without any text', async () => {
    const app = await renderApp();

    await pressControl('radio', 'Bright');
    await saveEntry();

    expect(app.store.listRecords('journalEntry')).toMatchObject([{ mood: 5, text: '' }]);
  });

  it('offers Support for the lowest mood', async () => {
    await renderApp({ route: '/journal/new?mood=1' });

    expect(await screen.findByRole('button', { name: 'Open Support' })).toBeOnTheScreen();
  });

  it('links to its draft from the list', async () => {
    await renderJournal([{ text: 'An earlier note' }]);
    await pressButton('Write');
    await fillField(TEXT_LABEL, 'Half a thought');
    await pressButton('Back');

    await pressButton('Open my draft');

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it('leaves no draft after saving', async () => {
    const app = await renderApp({ route: '/journal/new?mood=2' });
    await fillField(TEXT_LABEL, 'Done');

    await saveEntry();

    expect(countDrafts(app.store)).toBe(0);
  });

  it('combines the text of a restored draft with the newly chosen mood', async () => {
    const app = await renderApp({ route: '/journal/new?mood=2' });
    await fillField(TEXT_LABEL, 'Half a thought');

    await app.restart('/journal/new?mood=4');

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Half a thought');
    expect(await screen.findByRole('radio', { name: 'Good', checked: true })).toBeOnTheScreen();
  });
});

describe('edit', () => {
  it('changes a text answer and a rating and keeps the other answers', async () => {
    const answers = getExampleAnswers(THOUGHT_RECORD_ID);
    const app = await renderJournal(
      [{ id: ENTRY_ID, exerciseId: THOUGHT_RECORD_ID, answers }],
      `/journal/${ENTRY_ID}`,
    );
    await pressButton('Edit entry');

    await fillField(getExercise(THOUGHT_RECORD_ID).prompts[0].question, 'On the stairs');
    await pressButton('Decrease new rating');
    await saveEntry();

    expect(app.store.getRecord('journalEntry', ENTRY_ID).answers).toEqual({
      ...answers,
      situation: 'On the stairs',
      feeling_after: '45',
    });
  });

  it('keeps an edit in progress when another phone deletes the entry', async () => {
    const app = await renderJournal(
      [{ id: ENTRY_ID, text: 'Original' }],
      `/journal/${ENTRY_ID}/edit`,
    );
    await app.syncRecords();
    await fillField(TEXT_LABEL, 'Edited');

    await seedAccount(app.account, (store) => store.deleteRecord('journalEntry', ENTRY_ID));
    await app.syncRecords();
    await saveEntry();

    expect(app.store.getRecord('journalEntry', ENTRY_ID).text).toBe('Edited');
  });
});

describe('unsaved edit of an entry that another phone deleted', () => {
  async function openDraftAfterDeletion() {
    const entry = {
      id: ENTRY_ID,
      exerciseId: REFLECTION_ID,
      answers: { my_hope: 'Bake' },
      entryDate: '2027-01-02',
    };
    const app = await renderJournal([entry], `/journal/${ENTRY_ID}/edit`);
    await app.syncRecords();
    await fillField('Anything to add?', 'Edited');
    await seedAccount(app.account, (store) => store.deleteRecord('journalEntry', ENTRY_ID));
    await app.syncRecords();
    const restartedApp = await app.restart('/journal');
    await screen.findByText(/was deleted on another phone/);
    await pressButton('Open my draft');
    return { ...restartedApp, account: app.account };
  }

  it('restores the whole entry on every phone when saved', async () => {
    const app = await openDraftAfterDeletion();

    await saveEntry();
    await app.syncRecords();

    const otherPhone = await openHeadlessSession(app.account);
    expect(otherPhone.store.getRecord('journalEntry', ENTRY_ID)).toMatchObject({
      exerciseId: REFLECTION_ID,
      answers: { my_hope: 'Bake' },
      entryDate: '2027-01-02',
      text: 'Edited',
    });
  });

  it('keeps the draft when a further change is reverted', async () => {
    const app = await openDraftAfterDeletion();

    await fillField('Anything to add?', 'Edited again');
    await fillField('Anything to add?', 'Edited');

    expect(countDrafts(app.store)).toBe(1);
  });
});

describe('delete', () => {
  async function deleteExerciseEntry() {
    const app = await renderApp({
      route: '/journal',
      seed: (store) => {
        seedJournalEntry(store, { exerciseId: REFLECTION_ID, answers: { my_hope: 'Bake scones' } });
        grantXp(store, 'exercise', REFLECTION_ID);
      },
    });
    await pressButton(/Bake scones/);
    await pressButton('Delete entry');
    await screen.findByText('Your reflections will appear here');
    return app;
  }

  it('keeps the XP of a deleted entry', async () => {
    const app = await deleteExerciseEntry();

    expect(getProgress(app.store).totalXp).toBe(20);
  });

  it('restores the entry on Undo', async () => {
    await deleteExerciseEntry();

    await pressButton('Undo');

    expect(await screen.findByText('Bake scones')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown entryId', async () => {
    await renderJournal([], '/journal/unknown');

    expect(await screen.findByText('This entry is no longer here')).toBeOnTheScreen();
  });
});
