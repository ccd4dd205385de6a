import { TEST_CODE } from './accounts';
import { fillField, pressButton, pressControl } from './interactions';

export async function submitEmail(email) {
  await fillField('Your e-mail', email);
  await pressButton('Send my code');
}

export async function signInThroughScreens(email, code = TEST_CODE) {
  await submitEmail(email);
  await fillField('Six-digit code', code);
  await pressButton('Sign in');
}

/** Answers every onboarding question except the last, which is the reminder. */
export async function answerOnboardingQuestions(displayName = 'Robin') {
  await fillField('Display name', displayName);
  await pressButton('Next');
  await pressControl('radio', 'Dog');
  await pressButton('Next');
  await fillField('Pet name', 'Biscuit');
  await pressButton('Next');
  await pressButton('Next');
}
