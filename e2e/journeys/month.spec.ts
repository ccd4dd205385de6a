import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { CBT_MODULES } from '@/data/modules';

import { createTestEmail, signInAccount } from '../../tests/support/accounts';
import {
  createUniqueText,
  listOwnPosts,
  reportTestPost,
} from '../../tests/support/communityFixtures';
import { clickButton, openApp, setOnline } from '../support/app';
import {
  answerPrompts,
  chooseMoodAndSave,
  lowerNewRating,
  selectMiddleRating,
} from '../support/exerciseSteps';
import {
  addRoom,
  completeOnboarding,
  expectTotalXp,
  openMenuItem,
  openTab,
  signIn,
} from '../support/memberSteps';
import { choosePicture } from '../support/photoSteps';

const DAY_MS = 86_400_000;
const DAY_COUNT = 30;
// Noon UTC is on the same date in London all year. The month is over before the server's today.
const LAST_DAY_NOON_MS = new Date().setUTCHours(12, 0, 0, 0) - DAY_MS;
const GOAL_TITLE = 'Open three letters';
const ENTRY_TEXT = 'No signal at the cottage. I sorted my handbag.';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Sets the clock to `dayNumber` of the month, and returns the app to the foreground. */
async function startDay(page, dayNumber) {
  await page.clock.setSystemTime(LAST_DAY_NOON_MS - (DAY_COUNT - dayNumber) * DAY_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function completeGoal(page) {
  return page.getByRole('checkbox', { name: GOAL_TITLE, checked: false }).click();
}

async function completeDay(page, dayNumber) {
  await startDay(page, dayNumber);
  await clickButton(page, 'Mark done');
  await completeGoal(page);
}

async function dismissCelebration(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await clickButton(page, 'Lovely');
}

async function takePhoto(page, pictureName, consentLabel) {
  await choosePicture(page, 'Take photo', pictureName);
  await clickButton(page, 'Use this photo');
  await clickButton(page, consentLabel);
}

async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index += 1) await clickButton(page, 'Back');
}

test('a new member uses every feature for a month, then deletes the account', async ({
  page,
  browser,
}) => {
  const email = createTestEmail();
  const secondPhone = await browser.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await test.step('day 1: sign in, onboard and add a repeating goal', async () => {
    await startDay(page, 1);
    await openApp(page);
    await signIn(page, email);
    await completeOnboarding(page);
    await clickButton(page, 'Add goal');
    await page.getByRole('textbox', { name: 'One small step' }).fill(GOAL_TITLE);
    await page.getByRole('switch', { name: 'Repeat' }).click();
    await clickButton(page, 'Save goal');
  });

  await test.step('days 1 to 8: complete the goal and the challenge', async () => {
    await completeDay(page, 1);
    await dismissCelebration(page, 'New badge: First step');
    for (const dayNumber of [2, 3, 4]) await completeDay(page, dayNumber);
    await dismissCelebration(page, 'You reached level 2!');
    for (const dayNumber of [5, 6]) await completeDay(page, dayNumber);
    await startDay(page, 7);
    await completeGoal(page);
    await dismissCelebration(page, 'New badge: 7-day streak');
    await clickButton(page, 'Mark done');
    await completeDay(page, 8);
    await dismissCelebration(page, 'Biscuit has hatched!');
    await expectTotalXp(page, 200);
    await expect(page.getByRole('button', { name: 'Streak: 8 days' })).toBeVisible();
  });

  await test.step('day 12: return after missed days', async () => {
    await startDay(page, 12);
    await expect(page.getByText('You have 8 active days so far')).toBeVisible();
  });

  await test.step('days 13 and 14: continue offline', async () => {
    await setOnline(page, false);
    await completeDay(page, 13);
    await page.getByRole('radio', { name: 'Okay' }).click();
    await page.getByLabel('What’s on your mind?').fill(ENTRY_TEXT);
    await clickButton(page, 'Save');
    await completeDay(page, 14);
    await expectTotalXp(page, 250);
    await setOnline(page, true);
  });

  await test.step('day 15: restore and complete the goal on a second phone', async () => {
    await startDay(secondPhone, 15);
    await openApp(secondPhone);
    await signIn(secondPhone, email);
    await expectTotalXp(secondPhone, 250);
    await completeGoal(secondPhone);
    await openMenuItem(secondPhone, 'Settings');
    await secondPhone.getByText('Up to date').waitFor();
    await startDay(page, 15);
    await expectTotalXp(page, 260);
  });

  await test.step('days 16 to 19: complete the first module', async () => {
    await openTab(page, 'Learn');
    await clickButton(page, 'Begin');
    for (const [index, exercise] of CBT_MODULES[0].exercises.entries()) {
      await startDay(page, 16 + index);
      await clickButton(page, index === 0 ? 'Try the first exercise' : 'Next exercise');
      await clickButton(page, 'Start');
      await answerPrompts(page, exercise.prompts);
      await chooseMoodAndSave(page);
      if (index === 1) await dismissCelebration(page, 'You reached level 4!');
    }
    await clickButton(page, 'Done for now');
    await expect(page.getByText('Module 2, when you’re ready')).toBeVisible();
  });

  await test.step('day 20: unlock the first accessory', async () => {
    await startDay(page, 20);
    await openTab(page, 'Home');
    await completeGoal(page);
    await dismissCelebration(page, 'You reached level 5!');
    await clickButton(page, 'Put it on');
    await expectTotalXp(page, 400);
  });

  await test.step('day 22: analyse a before photo', async () => {
    await startDay(page, 22);
    await addRoom(page, 'Living room');
    await clickButton(page, 'Take a photo');
    await takePhoto(page, 'room-full', 'Yes, analyse it');
    await clickButton(page, 'Save as before photo');
    await clickButton(page, 'Start with step 1');
  });

  await test.step('day 23: use the first step as a goal, for focus and for sorting', async () => {
    const stepMenuButton = page.getByRole('button', { name: /^Options for/ }).first();
    await startDay(page, 23);
    await stepMenuButton.click();
    await clickButton(page, 'Make it today’s goal');

    await stepMenuButton.click();
    await clickButton(page, 'Sorting practice');
    await clickButton(page, 'Next');
    await selectMiddleRating(page);
    for (const name of ['Start sorting', /^Keep/, /^Recycle/, 'Finish']) {
      await clickButton(page, name);
    }
    await lowerNewRating(page);
    await clickButton(page, 'Save');
    await clickButton(page, 'Done');

    await stepMenuButton.click();
    await clickButton(page, 'Focus on this');
    await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
    await page.clock.fastForward('15:00');
    await clickButton(page, 'Tick it off');
    await clickButton(page, 'Back');
    await expect(page.getByRole('checkbox').first()).toBeChecked();
  });

  await test.step('day 26: finish the plan and rate an after photo', async () => {
    await startDay(page, 26);
    const [, ...remainingSteps] = await page.getByRole('checkbox').all();
    for (const step of remainingSteps) await step.click();
    await clickButton(page, 'Take an after photo');
    await takePhoto(page, 'room-clear', 'No, keep it on my phone');
    await clickButton(page, 'Rate it myself');
    await page.getByRole('radio', { name: /^Clear/ }).click();
    await clickButton(page, 'Save rating');
    await dismissCelebration(page, 'New badge: Room turned around');
    await clickButton(page, 'See before and after');
    await expect(page.getByText('Slide to compare')).toBeVisible();
    await goBack(page, 5);
  });

  await test.step('day 28: read the journal and Progress', async () => {
    await startDay(page, 28);
    await openTab(page, 'Home');
    await openMenuItem(page, 'Journal');
    await expect(page.getByText(ENTRY_TEXT)).toBeVisible();
    await clickButton(page, 'Back');
    await openMenuItem(page, 'Progress');
    await expect(page.getByRole('group', { name: 'Active days: 13' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Best streak: 8' })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('day 30: a post is reported, and a moderator restores it', async () => {
    const postText = createUniqueText('I can sit on my sofa again');
    await startDay(page, 30);
    await openTab(page, 'Community');
    await clickButton(page, 'Share');
    await page.getByLabel('What would you like to share?').fill(postText);
    await clickButton(page, 'Post');
    await clickButton(page, 'Agree and share');
    await page.getByRole('button', { name: postText }).waitFor();

    const [post] = await listOwnPosts(await signInAccount(email));
    await reportTestPost(post, ['spam', 'spam', 'other']);
    const reviewNotice = page.getByText('Your post is waiting for a moderator');
    await expect(reviewNotice).toBeVisible();

    const { api } = await signInAccount('moderator@sunpatch.test');
    const cases = (await api.get('/moderation/cases')).data.results;
    const { id: caseId } = cases.find(({ text }) => text === postText);
    await api.post(`/moderation/cases/${caseId}/actions`, { kind: 'dismiss' });
    await expect(reviewNotice).toBeHidden();
  });

  await test.step('export the data', async () => {
    await openTab(page, 'Home');
    await openMenuItem(page, 'Settings');
    await clickButton(page, 'Export my data');
    const download = page.waitForEvent('download');
    await clickButton(page, 'Make my copy');
    expect(readFileSync(await (await download).path()).includes('journal.html')).toBe(true);
    await clickButton(page, 'Back');
  });

  await test.step('sign out despite the photo that was never sent', async () => {
    await clickButton(page, 'Sign out');
    await clickButton(page, 'Sign out and lose these');
    await expect(page.getByLabel('Your e-mail')).toBeVisible();
  });

  await test.step('delete the account on the second phone', async () => {
    await clickButton(secondPhone, 'Delete account');
    await secondPhone.getByLabel('Type DELETE to confirm').fill('DELETE');
    await clickButton(secondPhone, 'Delete my account');
    await expect(secondPhone.getByText('Your account has been deleted')).toBeVisible();
    await signIn(page, email);
    await expect(page.getByText('What shall we call you?')).toBeVisible();
  });

  await secondPhone.close();
  expect(pageErrors).toEqual([]);
});
