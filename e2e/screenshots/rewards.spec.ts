import { test } from '@playwright/test';

import { PET_ID } from '@/logic/records';

import { createAccount, seedAccount, signInAccount } from '../../tests/support/accounts';
import { seedGoal, seedXp } from '../../tests/support/stores';
import { clickButton, clickRadio, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const PET_STAGES = [
  { stage: 'egg', totalXp: 0, accessories: [] },
  { stage: 'baby', totalXp: 400, accessories: ['scarf'] },
  { stage: 'young', totalXp: 900, accessories: ['flower-crown'] },
  { stage: 'adult', totalXp: 4400, accessories: ['wings', 'bow-tie', 'glasses', 'sun-hat'] },
];

async function completeGoalAtXp(page, totalXp, pet) {
  const account = await createAccount({ pet });
  const title = 'Open one letter';
  await seedAccount(account, (store) => {
    seedXp(store, totalXp);
    seedGoal(store, title);
  });
  await openApp(page, '/', account);
  await page.getByRole('checkbox', { name: title }).click();
}

test('rewards of a new member', async ({ page }) => {
  await openApp(page, '/rewards', await createAccount({ pet: { name: 'Fern', species: 'plant' } }));
  await page.getByText('First step').waitFor();
  await captureScreen(page, 'rewards/badges-empty');

  await clickRadio(page, 'Wardrobe');
  await captureScreen(page, 'rewards/wardrobe-empty');
});

test('rewards of a member with history', async ({ page }) => {
  await openApp(page, '/rewards', await signInAccount('member@sunpatch.test'));
  await page.getByText('First step').waitFor();
  await captureScreen(page, 'rewards/badges');

  await clickRadio(page, 'Wardrobe');
  await captureScreen(page, 'rewards/wardrobe');
});

test('level, accessory and badge celebrations', async ({ page }) => {
  await completeGoalAtXp(page, 395, { name: 'Miso', species: 'cat' });
  await page.getByText('You reached level 5!').waitFor();
  await captureScreen(page, 'rewards/level-up');

  await clickButton(page, 'Lovely');
  await captureScreen(page, 'rewards/new-accessory');

  await clickButton(page, 'Put it on');
  await captureScreen(page, 'rewards/new-badge');
});

test('hatching with the longest name', async ({ page }) => {
  await completeGoalAtXp(page, 195, { name: 'Sir Bartholomew Wigglesworth I', species: 'dog' });
  await page.getByText('has hatched!').waitFor();
  await captureScreen(page, 'rewards/hatching');
});

for (const species of ['cat', 'dog', 'plant']) {
  test(`each stage of the ${species}`, async ({ page }) => {
    for (const { stage, totalXp, accessories } of PET_STAGES) {
      const account = await createAccount({ pet: { name: 'Miso', species } });
      await seedAccount(account, (store) => {
        seedXp(store, totalXp);
        store.updateRecord('pet', PET_ID, { accessories });
      });
      await openApp(page, '/', account);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page
          .getByRole('button', { name: 'Say hello' })
          .screenshot({ path: `screenshots/rewards/pets/${species}-${stage}.${colorScheme}.png` });
      }
    }
  });
}
