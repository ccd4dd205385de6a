import { screen } from '@testing-library/react-native';

import { OWN_PAUSE_QUESTIONS_EXERCISE_ID, pauseQuestions, sortingQuestions } from '@/data/practice';
import { getProgress } from '@/services/xpAwards';

import { openHeadlessSession } from '../support/accounts';
import { setRating } from '../support/exerciseSteps';
import { fillField, pressButton, pressControl, setSystemDate } from '../support/interactions';
import { seedJournalEntry } from '../support/learnFixtures';
import { renderApp } from '../support/renderApp';

async function listSyncedRecords(app, type) {
  await app.syncRecords();
  return (await openHeadlessSession(app.account)).store.listRecords(type);
}

describe('sorting practice', () => {
  const route = '/practice/sorting';

  async function startSorting() {
    await pressButton('Next');
    await setRating(50);
    await pressButton('Start sorting');
  }

  async function runTimerToEnd() {
    await pressControl('radio', '5 min');
    await startSorting();
    setSystemDate(Date.now() + 5 * 60_000);
    await screen.findByText('That’s your 5 minutes');
  }

  async function finishSorting() {
    await pressButton('Finish');
    await pressButton('Decrease new rating');
    await pressButton('Save');
    await screen.findByText('The unease fell from 50 to 45');
  }

  it('syncs the counts and both distress ratings', async () => {
    const app = await renderApp({ route });
    await startSorting();

    for (const name of [/^Keep/, /^Keep/, /^Recycle/, /^Not sure yet/]) await pressButton(name);
    await finishSorting();

    expect(await listSyncedRecords(app, 'sortingSession')).toMatchObject([
      {
        keepCount: 2,
        giveAwayCount: 0,
        recycleCount: 1,
        discardCount: 0,
        undecidedCount: 1,
        distressBefore: 50,
        distressAfter: 45,
      },
    ]);
  });

  it('gives no XP', async () => {
    const app = await renderApp({ route });
    await startSorting();

    await finishSorting();

    expect(getProgress(app.store).totalXp).toBe(0);
  });

  it('requires distressBefore', async () => {
    await renderApp({ route });

    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Start sorting' })).toBeDisabled();
  });

  it('requires distressAfter', async () => {
    await renderApp({ route });
    await startSorting();

    await pressButton('Finish');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves an unchanged rating that the member confirms', async () => {
    const app = await renderApp({ route });
    await startSorting();
    await pressButton('Finish');

    await pressButton('Same as before: 50');
    await pressButton('Save');

    expect(app.store.listRecords('sortingSession')).toMatchObject([{ distressAfter: 50 }]);
  });

  it('undoes only the last decision', async () => {
    await renderApp({ route });
    await startSorting();
    await pressButton(/^Keep/);
    await pressButton(/^Discard/);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Keep, 1 so far' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard, 0 so far' })).toBeOnTheScreen();
  });

  it('keeps the counts across a restart', async () => {
    const app = await renderApp({ route });
    await startSorting();
    await pressButton(/^Give away/);

    await app.restart(route);
    await pressButton('Carry on');

    expect(await screen.findByRole('button', { name: 'Give away, 1 so far' })).toBeOnTheScreen();
  });

  it('plays the chime when the clock reaches the end of the timer', async () => {
    const { services } = await renderApp({ route });

    await runTimerToEnd();

    expect(services.audio.getChimeCount()).toBe(1);
  });

  it('does not repeat the chime on return to a finished timer', async () => {
    const { services } = await renderApp({ route });
    await runTimerToEnd();

    await pressButton('Finish');
    await pressButton('Back');

    expect(services.audio.getChimeCount()).toBe(1);
  });

  it('offers another question on request', async () => {
    await renderApp({ route });
    await startSorting();

    await pressButton('I’m stuck');
    await pressButton('Another question');

    expect(await screen.findByText(sortingQuestions[1])).toBeOnTheScreen();
  });

  it('links the session to the planStepId parameter', async () => {
    const planStep = {
      id: 'step',
      planId: 'plan',
      order: 1,
      text: 'Sort the low table',
      estMinutes: 10,
      isSkipped: false,
    };
    const app = await renderApp({
      route: `${route}?planStepId=step`,
      seed: (store) => store.saveRecord('planStep', planStep),
      isOnline: false,
    });
    await startSorting();

    await finishSorting();

    expect(app.store.listRecords('sortingSession')).toMatchObject([{ planStepId: 'step' }]);
  });

  it('ignores an unknown planStepId', async () => {
    const app = await renderApp({ route: `${route}?planStepId=not%20an%20id` });
    await startSorting();

    await finishSorting();

    expect(await listSyncedRecords(app, 'sortingSession')).toMatchObject([{ planStepId: null }]);
  });

  it('deletes a session from the history', async () => {
    await renderApp({ route });
    await startSorting();
    await finishSorting();
    await pressButton('See my past practice');

    await pressButton('Delete 1 min of practice');

    expect(await screen.findByText('Your practice will appear here')).toBeOnTheScreen();
  });
});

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
    for (const { suggestedAnswers } of pauseQuestions) {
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
    const [{ question }] = pauseQuestions;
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
