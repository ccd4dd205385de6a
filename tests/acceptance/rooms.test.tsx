import { screen } from '@testing-library/react-native';

import { ROOM_ROUTE, seedRoomWithPlan } from '../support/roomFixtures';
import { renderCamera, submitPhoto } from '../support/roomSteps';
import { interceptRequests, sendRequest } from '../support/testServices';

it('acceptance check 5: an analysis shows severity 4 and a plan with 5 unchecked steps', async () => {
  await renderCamera();

  await submitPhoto();

  expect(await screen.findByText('4 of 5 · Heavy')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
});

it('acceptance check 6: an offline photo is queued_offline and is analysed on reconnection', async () => {
  const app = await renderCamera({ isOnline: false });

  await submitPhoto();

  await screen.findByText('Analysis needs a connection; photo saved to try later');
  expect(app.store.listRecords('roomPhoto')).toMatchObject([{ analysisStatus: 'queued_offline' }]);

  await app.setOnline(true);

  await screen.findByText('4 of 5 · Heavy');
  expect(app.store.listRecords('roomPhoto')).toMatchObject([{ analysisStatus: 'done' }]);
});

it('acceptance check 7: an after photo at severity 2 following a before photo at 4 awards "Room turned around"', async () => {
  const app = await renderCamera({
    route: `${ROOM_ROUTE}/analyse?kind=after`,
    seed: seedRoomWithPlan,
  });
  // The fake analyser always returns 4.
  interceptRequests(app.services, '/analyse', async (config) => {
    const response = await sendRequest(config);
    return { ...response, data: { ...JSON.parse(response.data), severity: 2 } };
  });

  await submitPhoto();

  expect(await screen.findByText('New badge: Room turned around')).toBeOnTheScreen();
});
