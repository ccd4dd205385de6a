import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { ROOM_ROUTE, seedRoom } from './roomFixtures';

export const ANALYSIS_RESULT_TITLE = '4 of 5 · Heavy';
export const PHOTO_QUEUED_MESSAGE = 'Analysis needs a connection; photo saved to try later';

export function getPhoto(app) {
  return app.store.listRecords('roomPhoto')[0];
}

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
