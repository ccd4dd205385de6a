import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { ROOM_ROUTE, seedRoom } from './roomFixtures';

export function renderCamera(options = {}) {
  return renderApp({
    route: `${ROOM_ROUTE}/analyse`,
    seed: (store) => seedRoom(store),
    ...options,
  });
}

/** Goes from the camera through the crop to the consent question, and answers it. */
export async function submitPhoto(consentAnswer = 'Yes, analyse it') {
  await fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await pressButton('Use this photo');
  await pressButton(consentAnswer);
}
