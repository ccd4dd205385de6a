import { configure, screen, waitFor } from '@testing-library/react-native';

import { acceptGuidelines } from '@/services/community/guidelines';
import { addGoal } from '@/services/goals/goals';

import { openHeadlessSession } from '../support/accounts';
import { createTestPost } from '../support/communityFixtures';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  ANALYSIS_RESULT_TITLE,
  PHOTO_QUEUED_MESSAGE,
  renderCamera,
  submitPhoto,
} from '../support/roomSteps';
import { shareServer } from '../support/testServer';
import { createTestServices } from '../support/testServices';
import { createIsolatedServer } from './isolatedServer';

const SYNC_TABLE = 'sync_recordversion';
const UPLOAD_TABLE = 'uploads_media';
const ANALYSIS_TABLE = 'rooms_analysisattempt';
const POST_TABLE = 'community_post';

const UNAVAILABLE_MESSAGE = /^Sunpatch isn.t available right now/;
const UNREACHABLE_MESSAGE = /^Can't reach the server/;
const SYNCED_MESSAGE = 'Your changes are backed up';
const POSTED_MESSAGE = 'Your post has been shared.';

let server;

// Recovery includes the start of a process and the app's retry delay.
configure({ asyncUtilTimeout: 60_000 });

beforeAll(async () => {
  server = await createIsolatedServer();
  // Jest gives each test file its own copy of process.env, so no other file uses this server.
  shareServer(server);
  await server.prepareDatabase();
});
beforeEach(() => server.startProcesses());
afterAll(() => server?.destroy());

/** Syncs one goal, then kills `processName` during the sync of a second one. */
async function killDuringSync(processName) {
  const app = await renderApp({ route: '/settings/sync' });
  addGoal(app.store, { title: 'Acknowledged' });
  await app.syncRecords();
  await server.killDuringWrite(processName, SYNC_TABLE, () =>
    addGoal(app.store, { title: 'Interrupted' }),
  );
  return app;
}

/** Publishes one post, then kills `processName` while the composer sends a second one. */
async function killDuringPost(processName) {
  const app = await renderApp({ route: '/community/compose', seed: acceptGuidelines });
  await createTestPost({ author: app.account, text: 'Acknowledged' });
  await fillField('What would you like to share?', 'Interrupted');
  await server.killDuringWrite(processName, POST_TABLE, () => pressButton('Post'));
  return app;
}

async function killDuringUpload(processName) {
  const app = await renderCamera();
  await server.killDuringWrite(processName, UPLOAD_TABLE, submitPhoto);
  return app;
}

async function killDuringAnalysis(processName) {
  await renderCamera();
  await server.killDuringWrite(processName, ANALYSIS_TABLE, submitPhoto);
}

async function expectBothGoalsOnServer({ account }) {
  const goals = (await openHeadlessSession(account)).store.listRecords('goal');
  expect(goals.map((goal) => goal.title).sort()).toEqual(['Acknowledged', 'Interrupted']);
}

async function expectBothPostsOnServer({ account }) {
  const posts = (await account.api.get('/posts?mine=true')).data.results;
  expect(posts.map((post) => post.text)).toEqual(['Interrupted', 'Acknowledged']);
}

describe.each([
  ['postgres', UNAVAILABLE_MESSAGE],
  ['api', UNREACHABLE_MESSAGE],
])('%s outage', (processName, expectedMessage) => {
  it('reports an interrupted sync and completes it after the restart', async () => {
    const app = await killDuringSync(processName);
    await screen.findByText(expectedMessage);

    await server.startProcesses();

    await screen.findByText(SYNCED_MESSAGE);
    await expectBothGoalsOnServer(app);
  });

  it('queues an interrupted upload and analyses it after the restart', async () => {
    await killDuringUpload(processName);
    await screen.findByText(PHOTO_QUEUED_MESSAGE);

    await server.startProcesses();

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });

  it('keeps an interrupted post and publishes it once on a retry', async () => {
    const app = await killDuringPost(processName);
    await screen.findByText(expectedMessage);
    await server.startProcesses();
    await waitFor(server.checkHealth);

    await pressButton('Post');

    await screen.findByText(POSTED_MESSAGE);
    await expectBothPostsOnServer(app);
  });
});

describe.each(['redis', 'worker'])('%s outage', (processName) => {
  it('does not affect a sync', async () => {
    const app = await killDuringSync(processName);

    await screen.findByText(SYNCED_MESSAGE);
    await expectBothGoalsOnServer(app);
  });

  it('does not affect an upload', async () => {
    const { store, account } = await killDuringUpload(processName);
    const getMediaId = () => store.listRecords('roomPhoto')[0].mediaId;

    await waitFor(() => expect(getMediaId()).not.toBeNull());
    expect((await account.api.get(`/media/${getMediaId()}`)).status).toBe(200);
  });

  it('does not affect a post', async () => {
    const app = await killDuringPost(processName);

    await screen.findByText(POSTED_MESSAGE);
    await expectBothPostsOnServer(app);
  });
});

describe('analysis', () => {
  it.each([
    ['worker', 'Looking at your room…'],
    ['api', PHOTO_QUEUED_MESSAGE],
  ])('finishes without user action after a restart of %s', async (processName, expectedMessage) => {
    await killDuringAnalysis(processName);
    await screen.findByText(expectedMessage);

    await server.startProcesses();

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });

  it.each(['postgres', 'redis'])(
    'offers a retry after the 503 of a %s outage',
    async (processName) => {
      await killDuringAnalysis(processName);
      await screen.findByText(UNAVAILABLE_MESSAGE);
      await server.startProcesses();
      await waitFor(server.checkHealth);

      await pressButton('Try again');

      expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
    },
  );

  it('finishes without user action after redis has lost its task', async () => {
    await killDuringAnalysis('worker');
    await server.waitForQueuedTask();

    await server.processes.redis.kill();
    await server.startProcesses();

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });
});

it.each(['redis', 'api'])('announces new posts after a restart of %s', async (processName) => {
  const services = Object.assign(createTestServices(), { openSocket: (url) => new WebSocket(url) });
  const earlierPost = await createTestPost();
  await renderApp({ route: '/community', services });
  await screen.findByText(earlierPost.text);
  await server.waitForFeedSubscription();
  await server.processes[processName].kill();
  await server.startProcesses();
  await server.waitForFeedSubscription();

  await createTestPost();

  expect(await screen.findByText('New posts')).toBeOnTheScreen();
});
