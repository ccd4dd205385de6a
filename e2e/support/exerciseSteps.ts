import { clickButton, clickRadio } from './app';

/** Answers `prompts` with their worked example. A rating is 50, and 35 when repeated. */
export async function answerPrompts(page, prompts) {
  for (const prompt of prompts) {
    await page.getByRole('heading', { name: prompt.question ?? prompt.title }).waitFor();
    if (prompt.kind === 'text') await page.getByRole('textbox').fill(prompt.example);
    if (prompt.baselineKey) await lowerNewRating(page);
    else if (prompt.kind === 'rating') await selectMiddleRating(page);
    await clickButton(page, prompt.kind === 'task' ? 'I’ve had a go' : 'Next');
  }
}

export function selectMiddleRating(page) {
  return page.getByRole('slider').click();
}

export async function lowerNewRating(page) {
  for (let clickCount = 0; clickCount < 3; clickCount += 1) {
    await clickButton(page, 'Decrease new rating');
  }
}

export async function chooseMoodAndSave(page) {
  await clickRadio(page, 'Good');
  await clickButton(page, 'Save to my journal');
  await page.getByText('Saved to your journal').waitFor();
}
