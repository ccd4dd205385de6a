import { screen, waitFor } from '@testing-library/react-native';

import { addGoal } from '@/services/goals/goals';
import { getPet, getProfile } from '@/services/profile';

import { createAccount, createTestEmail, seedAccount } from '../support/accounts';
import { fillField, pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import {
  answerOnboardingQuestions,
  signInThroughScreens,
  submitEmail,
} from '../support/signInSteps';

describe('sign-in', () => {
  it('keeps the typed address when the server is unreachable', async () => {
    const app = await launchApp();
    await app.setOnline(false);

    await submitEmail('robin@sunpatch.test');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('robin@sunpatch.test');
  });

  it('explains a malformed address', async () => {
    await launchApp();

    await submitEmail('robin at home');

    expect(await screen.findByRole('alert')).toHaveTextContent(/should look like/);
  });

  it('shows the retry message for an incorrect code', async () => {
    await launchApp();

    await signInThroughScreens(createTestEmail(), '000001');

    expect(await screen.findByText(/That code didn’t match/)).toBeOnTheScreen();
  });

  it('accepts an address and a code that contain spaces and capitals', async () => {
    const { email } = await createAccount();
    await launchApp();

    await signInThroughScreens(` ${email.toUpperCase()} `, ' 000 000 ');

    expect(await screen.findByText('Today’s goals')).toBeOnTheScreen();
  });

  it('returns to the code field when a code was requested within the resend delay', async () => {
    const email = `${crypto.randomUUID()}@example.com`;
    await launchApp();
    await submitEmail(email);
    await pressButton('Back');

    await submitEmail(email);

    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  it('restores the records of a returning member', async () => {
    const account = await createAccount();
    await seedAccount(account, (store) => addGoal(store, { title: 'Open three letters' }));
    await launchApp();

    await signInThroughScreens(account.email);

    expect(await screen.findByRole('checkbox', { name: 'Open three letters' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function startOnboarding() {
    const app = await launchApp();
    await signInThroughScreens(createTestEmail());
    return app;
  }

  it('rejects a display name of 1 character', async () => {
    await startOnboarding();

    await fillField('Display name', ' R ');
    await pressButton('Next');

    expect(await screen.findByRole('alert')).toHaveTextContent(/at least 2 characters/);
  });

  it('returns to the display name when the server rejects it', async () => {
    await startOnboarding();
    await answerOnboardingQuestions('Go die');

    await pressButton('No reminder, thanks');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Go die');
    expect(screen.getByRole('alert')).toHaveTextContent(/name/);
  });

  it('resumes with the typed answers after a restart', async () => {
    const app = await startOnboarding();
    await fillField('Display name', 'Robin');

    await app.restart();

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Robin');
  });

  async function finishOnboardingWithReminder() {
    const app = await startOnboarding();
    await answerOnboardingQuestions();
    await pressButton('Back');
    await pressButton(/^Time zone/);
    await fillField('City or country', 'são paulo');
    await pressButton('Sao Paulo');
    await pressButton('Next');
    await pressButton('Remind me');
    await screen.findByText('Today’s goals');
    return app;
  }

  it('creates the Profile from the answers', async () => {
    const { store } = await finishOnboardingWithReminder();

    expect(getProfile(store)).toMatchObject({
      displayName: 'Robin',
      timezone: 'America/Sao_Paulo',
    });
  });

  it('creates the Pet from the answers', async () => {
    const { store } = await finishOnboardingWithReminder();

    expect(getPet(store)).toMatchObject({ name: 'Biscuit', species: 'dog' });
  });

  it('schedules the reminder', async () => {
    const { store, services } = await finishOnboardingWithReminder();

    const { reminderTime } = getProfile(store);
    await waitFor(() => expect(services.notifier.scheduledTime).toMatch(reminderTime));
  });
});
