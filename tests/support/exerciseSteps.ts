import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from './interactions';
import { getExercise } from './learnFixtures';

/** Presses the buttons of the only slider until it shows `rating`, a multiple of 5. */
export async function setRating(rating) {
  const slider = await screen.findByLabelText(/^(new )?rating$/);
  while (slider.props['aria-valuetext'] !== `${rating} out of 100`) {
    await pressButton(slider.props['aria-valuenow'] < rating ? /^Increase/ : /^Decrease/);
  }
}

/** Answers `prompts` with their worked example. */
export async function answerPrompts(prompts) {
  for (const prompt of prompts) {
    await screen.findByRole('heading', { name: prompt.question ?? prompt.title });
    if (prompt.kind === 'text') await fillField(prompt.question, prompt.example);
    if (prompt.kind === 'rating') await setRating(parseInt(prompt.example, 10));
    await pressButton(prompt.kind === 'task' ? 'I’ve had a go' : 'Next');
  }
}

async function chooseMoodAndSave() {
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
