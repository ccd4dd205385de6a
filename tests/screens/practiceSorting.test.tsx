import { screen } from '@testing-library/react-native';

import { SORTING_QUESTIONS } from '@/data/practice';
import { getProgress } from '@/services/xpAwards';

import { setRating } from '../support/exerciseSteps';
import { pressButton, pressControl, setSystemDate } from '../support/interactions';
import { PLAN_STEP } from '../support/relaxFixtures';
import { listSyncedRecords, renderApp } from '../support/renderApp';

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

    expect(await screen.findByText(SORTING_QUESTIONS[1])).toBeOnTheScreen();
  });

  function renderWithPlanStep() {
    return renderApp({
      route: `${route}?planStepId=step`,
      seed: (store) => store.saveRecord('planStep', PLAN_STEP),
      isOnline: false,
    });
  }

  it('links the session to the planStepId parameter', async () => {
    const app = await renderWithPlanStep();
    await startSorting();

    await finishSorting();

    expect(app.store.listRecords('sortingSession')).toMatchObject([{ planStepId: 'step' }]);
  });

  it('completes the plan step from the summary', async () => {
    const app = await renderWithPlanStep();
    await startSorting();
    await finishSorting();

    await pressControl('checkbox', PLAN_STEP.text);

    expect(getProgress(app.store).totalXp).toBe(5);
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
