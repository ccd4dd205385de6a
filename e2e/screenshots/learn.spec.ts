import { test } from '@playwright/test';

import { CBT_MODULES } from '@/data/modules';
import { grantXp } from '@/services/xpAwards';

import { createAccount, seedAccount } from '../../tests/support/accounts';
import {
  BELIEF_RATING_ID,
  getExercise,
  HANDS_ON_ID,
  seedCompletedModules,
  seedJournalEntry,
} from '../../tests/support/learnFixtures';
import { clickButton, loadRoute, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { answerPrompts, chooseMoodAndSave } from '../support/exerciseSteps';

async function openInModuleThree(page, route) {
  const account = await createAccount({ pet: { name: 'Biscuit', species: 'dog' } });
  await seedAccount(account, (store) => {
    seedCompletedModules(store, 2);
    CBT_MODULES[2].exercises.slice(0, 2).forEach(({ id }) => grantXp(store, 'exercise', id));
    for (const [entryDate, rating] of [
      ['2026-11-20', '20'],
      ['2026-12-28', '45'],
    ]) {
      seedJournalEntry(store, {
        exerciseId: BELIEF_RATING_ID,
        entryDate,
        answers: { belief_rating: rating },
      });
    }
  });
  await openApp(page, route, account);
}

test('module 1 as a new member', async ({ page }) => {
  await openApp(page, '/learn', await createAccount());
  await page.getByRole('button', { name: 'Begin' }).waitFor();
  await captureScreen(page, 'learn/tab-new');

  await clickButton(page, 'Begin');
  await captureScreen(page, 'learn/lesson');

  for (const [index, { prompts }] of CBT_MODULES[0].exercises.entries()) {
    await clickButton(page, index === 0 ? 'Try the first exercise' : 'Next exercise');
    await clickButton(page, 'Start');
    await answerPrompts(page, prompts);
    await chooseMoodAndSave(page);
  }
  await clickButton(page, 'Lovely');
  await clickButton(page, 'Add to today’s goals');
  await captureScreen(page, 'learn/module-complete');

  await clickButton(page, 'Done for now');
  await clickButton(page, /^How it came to be/);
  await captureScreen(page, 'learn/module-locked');
});

test('a thought record', async ({ page }) => {
  const { prompts } = getExercise('putting-something-back');
  await openInModuleThree(page, '/learn');
  await page.getByText('Pick up where you left off').waitFor();
  await captureScreen(page, 'learn/tab');

  await clickButton(page, 'How it came to be, 50% complete');
  await captureScreen(page, 'learn/module');

  await clickButton(page, 'Continue');
  await captureScreen(page, 'learn/exercise-intro');

  await clickButton(page, 'See an example');
  await captureScreen(page, 'learn/worked-example');

  await clickButton(page, 'Close');
  await clickButton(page, 'Start');
  await clickButton(page, 'Next');
  await captureScreen(page, 'learn/question-error');

  await answerPrompts(page, prompts);
  await captureScreen(page, 'learn/mood');

  await chooseMoodAndSave(page);
  await captureScreen(page, 'learn/exercise-saved');
});

test('a hands-on exercise', async ({ page }) => {
  await openInModuleThree(page, `/learn/exercises/${HANDS_ON_ID}`);
  await clickButton(page, 'Do it again');
  await answerPrompts(page, getExercise(HANDS_ON_ID).prompts.slice(0, 2));
  await captureScreen(page, 'learn/hands-on-task');

  await clickButton(page, 'Stop for now');
  await captureScreen(page, 'learn/stop-for-now');
});

test('a belief with earlier ratings', async ({ page }) => {
  await openInModuleThree(page, `/learn/exercises/${BELIEF_RATING_ID}`);
  await clickButton(page, 'Do it again');
  await captureScreen(page, 'learn/belief-rating');
});

test('links to unavailable content', async ({ page }) => {
  await openInModuleThree(page, '/learn/exercises/one-easy-thing');
  await page.getByText('Opens after module 5').waitFor();
  await captureScreen(page, 'learn/exercise-locked');

  await loadRoute(page, '/learn/exercises/unknown');
  await captureScreen(page, 'learn/not-found');
});

test('a completed programme', async ({ page }) => {
  const account = await createAccount();
  await seedAccount(account, (store) => seedCompletedModules(store, 10));
  await openApp(page, '/learn', account);
  await page.getByText('All ten modules done').waitFor();
  await captureScreen(page, 'learn/tab-complete');

  for (const { order, title, summary } of CBT_MODULES) {
    await clickButton(page, `${title}, 100% complete`);
    await page.getByText(summary).waitFor();
    await page.screenshot({ path: `screenshots/learn/modules/${order}.png` });
    await clickButton(page, 'Back');
  }
});
