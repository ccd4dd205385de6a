import { screen } from '@testing-library/react-native';

import { CBT_MODULES } from '@/data/modules';
import { getToday } from '@/services/profile';
import { grantXp } from '@/services/xpAwards';

import { seedAccount } from '../support/accounts';
import { answerPrompts, completeExercise, setRating } from '../support/exerciseSteps';
import { fillField, pressButton, pressControl } from '../support/interactions';
import {
  BELIEF_RATING_ID,
  getExampleAnswers,
  getExercise,
  HANDS_ON_ID,
  REFLECTION_ID,
  seedCompletedModules,
  seedJournalEntry,
} from '../support/learnFixtures';
import { listSyncedRecords, renderApp } from '../support/renderApp';

const reflection = getExercise(REFLECTION_ID);
const [firstQuestion, secondQuestion, thirdQuestion] = reflection.prompts;

function renderExercise(exerciseId, options = {}) {
  return renderApp({ route: `/learn/exercises/${exerciseId}`, ...options });
}

async function startDraftFromLearnTab() {
  await renderApp({ route: '/learn' });
  await pressButton('Begin');
  await pressButton('Try the first exercise');
  await pressButton('Start');
  await fillField(firstQuestion.question, 'Bake again');
}

describe('Learn tab', () => {
  it('begins a module with its lesson', async () => {
    await renderApp({ route: '/learn' });

    await pressButton('Begin');

    expect(await screen.findByText(CBT_MODULES[0].lesson.keyIdea)).toBeOnTheScreen();
  });

  it('opens the journal from its chip', async () => {
    await renderApp({ route: '/learn' });

    await pressControl('radio', 'Journal');

    expect(await screen.findByText('Your reflections will appear here')).toBeOnTheScreen();
  });

  it('shows the completed state after all 10 modules', async () => {
    await renderApp({ route: '/learn', seed: (store) => seedCompletedModules(store, 10) });

    expect(await screen.findByText('All ten modules done')).toBeOnTheScreen();
  });

  it('unlocks module 2 when two phones each completed part of module 1', async () => {
    const [localExercise, ...remoteExercises] = CBT_MODULES[0].exercises;
    const app = await renderApp({
      route: '/learn',
      seed: (store) => grantXp(store, 'exercise', localExercise.id),
    });
    await seedAccount(app.account, (store) =>
      remoteExercises.forEach(({ id }) => grantXp(store, 'exercise', id)),
    );

    await app.syncRecords();

    expect(await screen.findByLabelText('A safer home first, 0% complete')).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  it.each([
    `/learn/exercises/${HANDS_ON_ID}`,
    '/learn/lessons/a-safer-home-first',
    '/learn/modules/a-safer-home-first',
  ])('shows %s as locked', async (route) => {
    await renderApp({ route });

    expect(await screen.findByText('Opens after module 1')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown exerciseId', async () => {
    await renderExercise('unknown');

    expect(await screen.findByText('We couldn’t find that page')).toBeOnTheScreen();
  });
});

describe('exercise', () => {
  it('syncs answers that were saved offline to another phone', async () => {
    const app = await renderExercise(REFLECTION_ID, { isOnline: false });
    await completeExercise(REFLECTION_ID);

    await app.setOnline(true);

    expect(await listSyncedRecords(app, 'journalEntry')).toMatchObject([
      { exerciseId: REFLECTION_ID, mood: 4, answers: getExampleAnswers(REFLECTION_ID) },
    ]);
  });

  it.each([
    ['blank', '   ', 'Please put something here. “I’m not sure yet” is fine.'],
    ['too long', 'a'.repeat(2001), 'Please keep this to 2,000 characters or fewer.'],
  ])(
    'explains why a required answer that is %s is not accepted',
    async (_description, answer, expectedMessage) => {
      await renderExercise(REFLECTION_ID);
      await pressButton('Start');

      await fillField(firstQuestion.question, answer);
      await pressButton('Next');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('allows an optional question to stay blank', async () => {
    await renderExercise(REFLECTION_ID);
    await pressButton('Start');

    await answerPrompts([firstQuestion, { ...secondQuestion, example: '' }]);

    expect(await screen.findByRole('heading', { name: thirdQuestion.question })).toBeOnTheScreen();
  });

  it('asks for a mood before saving', async () => {
    await renderExercise(REFLECTION_ID);
    await pressButton('Start');
    await answerPrompts(reflection.prompts);

    await pressButton('Save to my journal');

    expect(await screen.findByText('Please choose a face first.')).toBeOnTheScreen();
  });

  it('shows the worked example of the current question', async () => {
    await renderExercise(REFLECTION_ID);
    await pressButton('Start');

    await pressButton('See an example');

    expect(await screen.findByText(firstQuestion.example)).toBeOnTheScreen();
  });

  it('adds the related goal for today', async () => {
    const app = await renderExercise(REFLECTION_ID);
    await completeExercise(REFLECTION_ID);

    await pressButton('Add to today’s goals');

    expect(app.store.listRecords('goal')).toMatchObject([
      { title: reflection.relatedGoal, date: getToday(app.store) },
    ]);
  });

  it('leaves no draft after saving', async () => {
    const app = await renderExercise(REFLECTION_ID);
    await completeExercise(REFLECTION_ID);

    await app.restart(`/learn/exercises/${REFLECTION_ID}`);

    expect(await screen.findByRole('button', { name: 'Do it again' })).toBeOnTheScreen();
  });

  it('resumes a kept draft from Continue', async () => {
    await startDraftFromLearnTab();

    await pressButton('Stop for now');
    await pressButton('Keep it for later');
    await pressButton('Continue');

    expect(await screen.findByLabelText(firstQuestion.question)).toHaveDisplayValue('Bake again');
  });

  it('returns a module to its unstarted state when the only draft is cleared', async () => {
    await startDraftFromLearnTab();

    await pressButton('Stop for now');
    await pressButton('Clear it and leave');

    expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });

  it('restores a cleared draft on Undo', async () => {
    await startDraftFromLearnTab();
    await pressButton('Stop for now');
    await pressButton('Clear it and leave');

    await pressButton('Undo');
    await pressButton('Continue');

    expect(await screen.findByLabelText(firstQuestion.question)).toHaveDisplayValue('Bake again');
  });

  it('shows the distress change after a hands-on exercise', async () => {
    await renderExercise(HANDS_ON_ID, { seed: (store) => seedCompletedModules(store, 1) });

    await completeExercise(HANDS_ON_ID);

    expect(screen.getByText('The unease fell from 55 to 35')).toBeOnTheScreen();
  });

  it('disables Next until a rating is given', async () => {
    await renderExercise(BELIEF_RATING_ID);

    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it.each([0, 50])('enables Next for a rating of %i', async (rating) => {
    await renderExercise(BELIEF_RATING_ID);
    await pressButton('Start');

    await setRating(rating);

    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it('shows the module 1 rating when module 10 repeats the belief', async () => {
    await renderExercise('small-steps-can-change-my-home-again', {
      seed: (store) => {
        seedCompletedModules(store, 9);
        seedJournalEntry(store, { exerciseId: BELIEF_RATING_ID, answers: { belief_rating: '15' } });
      },
    });

    await pressButton('Start');

    expect(await screen.findByText('Your earlier ratings')).toBeOnTheScreen();
    expect(screen.getByText('15')).toBeOnTheScreen();
  });
});
