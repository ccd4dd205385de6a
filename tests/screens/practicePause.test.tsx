import { screen } from '@testing-library/react-native';

import { OWN_PAUSE_QUESTIONS_EXERCISE_ID, PAUSE_QUESTIONS } from '@/data/practice';
import { getProgress } from '@/services/xpAwards';

import { fillField, pressButton, pressControl, setSystemDate } from '../support/interactions';
import { seedJournalEntry } from '../support/learnFixtures';
import { listSyncedRecords, renderApp } from '../support/renderApp';

describe('pause before acquiring', () => {
  const route = '/practice/pause';

  async function advanceToQuestions() {
    await fillField('Name the thing', '  Blue teapot ');
    await pressButton('Next');
    await pressButton('Increase rating');
    await pressButton('Next');
  }

  async function advanceToWait() {
    await advanceToQuestions();
    for (const { suggestedAnswers } of PAUSE_QUESTIONS) {
      await pressControl('radio', suggestedAnswers[0]);
      await pressButton('Next');
    }
    await screen.findByText('Give it a minute');
  }

  async function completePause(choiceLabel) {
    await advanceToWait();
    await pressButton('I’m ready now');
    await pressButton('Decrease new rating');
    await pressButton('Next');
    await pressControl('radio', choiceLabel);
    await pressButton('Save');
    await screen.findByText('The urge fell from 55 to 50');
  }

  it.each([
    ['I’ll leave it', 'left'],
    ['I’ll take it home', 'acquired'],
  ])('syncs "%s" as choice %s', async (choiceLabel, choice) => {
    const app = await renderApp({ route });

    await completePause(choiceLabel);

    expect(await listSyncedRecords(app, 'acquiringPause')).toMatchObject([
      {
        itemName: 'Blue teapot',
        urgeBefore: 55,
        urgeAfter: 50,
        answers: { when_it_would_be_used: 'This week' },
        choice,
      },
    ]);
  });

  it('gives no XP', async () => {
    const app = await renderApp({ route });

    await completePause('I’ll leave it');

    expect(getProgress(app.store).totalXp).toBe(0);
  });

  it('requires urgeBefore', async () => {
    await renderApp({ route });
    await fillField('Name the thing', 'Teapot');

    await pressButton('Next');

    expect(await screen.findByRole('button', { name: 'Next', disabled: true })).toBeOnTheScreen();
  });

  it('requires urgeAfter', async () => {
    await renderApp({ route });
    await advanceToWait();

    await pressButton('I’m ready now');

    expect(await screen.findByRole('button', { name: 'Next', disabled: true })).toBeOnTheScreen();
  });

  it('starts with an empty itemName when an earlier draft is cleared', async () => {
    const app = await renderApp({ route });
    await advanceToQuestions();
    await app.restart(route);

    await pressButton('Clear it and start afresh');

    expect(screen.getByLabelText('Name the thing')).toHaveDisplayValue('');
  });

  it('requires itemName', async () => {
    await renderApp({ route });

    await pressButton('Next');

    expect(await screen.findByText('Give it a name. One word will do.')).toBeOnTheScreen();
  });

  it('appends a suggested answer to typed text', async () => {
    const [{ question }] = PAUSE_QUESTIONS;
    await renderApp({ route });
    await advanceToQuestions();
    await fillField(question, 'For visitors');

    await pressControl('radio', 'Some day');

    expect(screen.getByLabelText(question)).toHaveDisplayValue('For visitors\nSome day');
  });

  it('ends the wait after 60 seconds', async () => {
    await renderApp({ route });
    await advanceToWait();

    setSystemDate(Date.now() + 60_000);

    expect(await screen.findByText('That’s a whole minute')).toBeOnTheScreen();
  });

  it('shows the member’s own questions during the wait', async () => {
    const answers = { question_about_use: 'What job is this for?' };
    await renderApp({
      route,
      seed: (store) =>
        seedJournalEntry(store, { exerciseId: OWN_PAUSE_QUESTIONS_EXERCISE_ID, answers }),
    });

    await advanceToWait();

    expect(screen.getByText('What job is this for?')).toBeOnTheScreen();
  });

  it('resumes at the same step after a restart', async () => {
    const app = await renderApp({ route });
    await advanceToWait();

    await app.restart(route);
    await pressButton('Carry on');

    expect(await screen.findByText('Give it a minute')).toBeOnTheScreen();
  });
});
