import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from './interactions';
import { getExercise } from './learnFixtures';

/** Answers `prompts` with their worked example, leaving each rating unchanged. */
export async function answerPrompts(prompts) {
  for (const prompt of prompts) {
    await screen.findByRole('heading', { name: prompt.question ?? prompt.title });
    if (prompt.kind === 'text') await fillField(prompt.question, prompt.example);
    await pressButton(prompt.kind === 'task' ? 'I’ve had a go' : 'Next');
  }
}

export async function chooseMoodAndSave() {
  await pressControl('radio', 'Good');
  await pressButton('Save to my journal');
  await screen.findByText('Saved to your journal');
}

/** Completes the exercise whose introduction is on the screen. */
export async function completeExercise(exerciseId) {
  await pressButton(/^(Start|Do it again)$/);
  await answerPrompts(getExercise(exerciseId).prompts);
  await chooseMoodAndSave();
}
