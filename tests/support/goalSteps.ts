import { fillField, pressButton } from './interactions';

export async function addGoalThroughScreen(title) {
  await pressButton('Add goal');
  await fillField('One small step', title);
  await pressButton('Save goal');
}
