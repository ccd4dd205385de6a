import { screen } from '@testing-library/react-native';

import { createTestPost, deleteTestPosts, reportTestPost } from '../support/communityFixtures';
import {
  renderModerationQueue,
  renderPost,
  sendReply,
  waitUntilTextIsAbsent,
} from '../support/communitySteps';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { dropNextResponse } from '../support/testServices';

afterEach(deleteTestPosts);

it('acceptance check 9: a reply with text and a photo appears and increments replyCount', async () => {
  await renderPost(await createTestPost());
  await pressButton('Add a photo');
  await screen.findByText('Tap to check it or cover more');

  await sendReply('Here is my hallway.');

  expect(await screen.findByRole('button', { name: '1 reply' })).toBeOnTheScreen();
  expect(screen.getByText('Here is my hallway.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

it('acceptance check 10: the third report removes the post from the feed', async () => {
  const post = await createTestPost();
  await reportTestPost(post, ['spam', 'spam']);
  await renderApp({ route: '/community' });

  await pressButton(`Options for post by ${post.authorName}`);
  await pressButton('Report post');
  await pressControl('radio', /^Spam/);
  await pressButton('Send report');

  await waitUntilTextIsAbsent(post.text);
  expect(screen.getByText('Thank you. A moderator will take a look.')).toBeOnTheScreen();
});

it('acceptance check 10: a post with three reports is in the moderation queue', async () => {
  const post = await createTestPost();
  await reportTestPost(post, ['spam', 'spam', 'unkind']);

  await renderModerationQueue();

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('regression case 10: a reply that is sent again after a lost response is stored once', async () => {
  const post = await createTestPost();
  const app = await renderPost(post);
  dropNextResponse(app.services, '/replies');
  await sendReply('Well done.');
  await screen.findByText(/^Can't reach the server/);

  await pressButton('Send reply');
  await screen.findByText('Your reply has been shared.');

  expect(screen.getAllByText('Well done.')).toHaveLength(1);
  expect((await app.account.api.get(`/posts/${post.id}`)).data.replyCount).toBe(1);
});
