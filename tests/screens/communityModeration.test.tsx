import { screen } from '@testing-library/react-native';

import {
  createAuthor,
  createTestPost,
  deleteTestPosts,
  reportTestPost,
} from '../support/communityFixtures';
import { renderModerationQueue } from '../support/communitySteps';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestServices, interceptRequests, sendRequest } from '../support/testServices';

afterEach(deleteTestPosts);

/** Renders a queue that lists only the case of a new post, because other tests share it. */
async function renderQueueWithCase(author = undefined) {
  const post = await createTestPost({ author });
  await reportTestPost(post, ['unsafe']);
  const services = createTestServices();
  interceptRequests(services, '/moderation/cases', async (config) => {
    const response = await sendRequest(config);
    const results = JSON.parse(response.data).results.filter((item) => item.targetId === post.id);
    return { ...response, data: { results, next: null } };
  });
  await renderModerationQueue({ services });
  return post;
}

it.each(['Hide', 'Dismiss'])('removes a case from the queue on %s', async (actionLabel) => {
  await renderQueueWithCase();

  await pressButton(actionLabel);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('returns a case to the queue when its action is undone in History', async () => {
  const post = await renderQueueWithCase();
  await pressButton('Hide');
  await screen.findByText('Nothing is waiting');

  await pressControl('radio', 'History');
  await pressButton(`Undo: Hid ${post.authorName}’s post`);
  await screen.findByText('That decision has been undone.');
  await pressControl('radio', 'Waiting');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('suspends the author of hidden content from History', async () => {
  const { authorName } = await renderQueueWithCase();
  await pressButton('Hide');
  await screen.findByText('Nothing is waiting');

  await pressControl('radio', 'History');
  await pressButton(`Suspend author, ${authorName}`);
  await pressButton('Suspend');

  expect(await screen.findByText(`Suspended ${authorName}`)).toBeOnTheScreen();
});

it('leaves a suspended author a feed without the Share button', async () => {
  const account = await createAuthor();
  await renderQueueWithCase(account);
  await pressButton('Suspend author');
  await pressButton('Suspend');
  await screen.findByText('Author suspended');
  await screen.unmount();

  await renderApp({ route: '/community', account });

  expect(await screen.findByText('Sharing is paused for your account')).toBeOnTheScreen();
  expect(screen.queryByText('Share')).toBeNull();
});

it('shows no queue to a member who is not a moderator', async () => {
  await renderApp({ route: '/moderation' });

  expect(screen.getByText('This page is for moderators')).toBeOnTheScreen();
});
