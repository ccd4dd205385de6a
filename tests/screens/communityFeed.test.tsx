import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/accounts';
import {
  createAuthor,
  createTestPost,
  createTestReply,
  deleteTestPosts,
  reportTestPost,
} from '../support/communityFixtures';
import { receiveFeedEvent, renderPost, waitUntilTextIsAbsent } from '../support/communitySteps';
import { pressButton, pressControl, setAppState } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestServices, sendRequest } from '../support/testServices';

afterEach(deleteTestPosts);

async function renderFeedWithPost() {
  const post = await createTestPost();
  const app = await renderApp({ route: '/community' });
  await screen.findByText(post.text);
  return { app, post };
}

describe('feed', () => {
  it('shows only the chosen category', async () => {
    const advicePost = await createTestPost({ category: 'advice' });
    const { post } = await renderFeedWithPost();

    await pressControl('radio', 'Advice');

    expect(await screen.findByText(advicePost.text)).toBeOnTheScreen();
    expect(screen.queryByText(post.text)).toBeNull();
  });

  it('requests the next page with its cursor at the end of the list', async () => {
    const post = await createTestPost();
    const services = createTestServices();
    const pagesByCursor = {
      null: { results: [post], next: `${services.apiUrl}/posts?cursor=cD0x%3D` },
      'cD0x=': { results: [{ ...post, id: 'older', text: 'An older post' }], next: null },
    };
    services.handleRequest = async (config) =>
      config.url === '/posts' ? { data: pagesByCursor[config.params.cursor] } : sendRequest(config);
    await renderApp({ route: '/community', services });

    await fireEvent(await screen.findByText(post.text), 'endReached');

    expect(await screen.findByText('An older post')).toBeOnTheScreen();
  });

  it('shows the last page after a restart without a connection', async () => {
    const { app, post } = await renderFeedWithPost();
    await app.setOnline(false);

    await app.restart('/community');

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('marks a new reply in My posts until the post is opened', async () => {
    const account = await createAuthor();
    const post = await createTestPost({ author: account });
    await createTestReply(await createAccount(), post);
    await renderApp({ route: '/community', account });
    await pressButton('My posts, new replies');
    expect(await screen.findByText('New')).toBeOnTheScreen();

    await pressButton(post.text);
    await pressButton('Back');

    await waitUntilTextIsAbsent('New');
  });
});

describe('realtime', () => {
  it('shows a new post only after "New posts" is pressed', async () => {
    const { app } = await renderFeedWithPost();
    const newPost = await createTestPost();
    await receiveFeedEvent(app, { type: 'post.created', postId: newPost.id });
    await screen.findByText('New posts');
    expect(screen.queryByText(newPost.text)).toBeNull();

    await pressButton('New posts');

    expect(await screen.findByText(newPost.text)).toBeOnTheScreen();
  });

  it('marks the My posts button on reply.created', async () => {
    const account = await createAuthor();
    const post = await createTestPost({ author: account });
    const app = await renderApp({ route: '/community', account });
    await screen.findByText(post.text);
    const reply = await createTestReply(await createAccount(), post);

    await receiveFeedEvent(app, { type: 'reply.created', postId: post.id, replyId: reply.id });

    expect(await screen.findByLabelText('My posts, new replies')).toBeOnTheScreen();
  });

  it('finds a missed post when the socket reconnects', async () => {
    const { app } = await renderFeedWithPost();
    await createTestPost();

    await receiveFeedEvent(app, { type: 'ready' });

    expect(await screen.findByText('New posts')).toBeOnTheScreen();
  });

  it('replaces the open post with a message on post.hidden', async () => {
    const post = await createTestPost();
    const app = await renderPost(post);
    await screen.findByText(post.text);
    await reportTestPost(post, ['spam', 'spam', 'spam']);

    await receiveFeedEvent(app, { type: 'post.hidden', postId: post.id });

    expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
  });

  it('closes the socket when the app enters the background', async () => {
    const { app } = await renderFeedWithPost();

    await setAppState('background');

    expect(app.services.sockets.at(-1).close).toHaveBeenCalled();
  });
});

describe('hearts', () => {
  it('stores a heart on the server', async () => {
    const post = await createTestPost();
    const { account } = await renderPost(post);

    await pressButton('Send a heart');

    await waitFor(async () =>
      expect((await account.api.get(`/posts/${post.id}`)).data.isHearted).toBe(true),
    );
    expect(screen.getByLabelText('Remove your heart, 1 heart')).toBeOnTheScreen();
  });

  it('rolls a heart back when the request fails', async () => {
    const app = await renderPost(await createTestPost());
    await screen.findByText('No replies yet');
    await app.setOnline(false);

    await pressButton('Send a heart');

    await screen.findByText(/^Can't reach the server/);
    expect(await screen.findByLabelText('Send a heart, 0 hearts')).toBeOnTheScreen();
  });
});

describe('safety', () => {
  async function blockAuthor({ authorName }) {
    await pressButton(`Options for post by ${authorName}`);
    await pressButton(`Block ${authorName}`);
    await pressButton('Block');
    await screen.findByText(`You’ve blocked ${authorName}.`);
  }

  it('removes the posts of a blocked author', async () => {
    const { post } = await renderFeedWithPost();

    await blockAuthor(post);

    await waitUntilTextIsAbsent(post.text);
  });

  it('omits from the offline feed an author who was blocked under another filter', async () => {
    const { app, post } = await renderFeedWithPost();
    await pressControl('radio', 'Wins');
    await blockAuthor(post);
    await app.setOnline(false);

    await app.restart('/community');

    await screen.findByText(/^You’re offline/);
    expect(screen.queryByText(post.text)).toBeNull();
  });

  it('unblocks a member from Settings', async () => {
    const [account, author] = await Promise.all([createAccount(), createAuthor()]);
    await account.api.post('/blocks', { blockedId: author.userId });
    await renderApp({ route: '/settings', account });

    await pressButton('Blocked members');
    await pressButton(`Unblock ${author.displayName}`);

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  it.each([true, false])(
    'shows support lines after an unsafe report (isOnline: %s)',
    async (isOnline) => {
      const { app, post } = await renderFeedWithPost();
      await app.setOnline(isOnline);

      await pressButton(`Options for post by ${post.authorName}`);
      await pressButton('Report post');
      await pressControl('radio', /^Unsafe/);
      await pressButton('Send report');

      expect(await screen.findByText(/these people can help/)).toBeOnTheScreen();
    },
  );

  it('marks a post that the member has reported', async () => {
    const { post } = await renderFeedWithPost();

    await pressButton(`Options for post by ${post.authorName}`);
    await pressButton('Report post');
    await pressControl('radio', /^Spam/);
    await pressButton('Send report');

    expect(await screen.findByText('You reported this')).toBeOnTheScreen();
  });

  it('tells the author about a hidden post until the notice is dismissed', async () => {
    const account = await createAuthor();
    await reportTestPost(await createTestPost({ author: account }), ['spam', 'spam', 'spam']);
    await renderApp({ route: '/community', account });
    expect(await screen.findByText('Your post is waiting for a moderator')).toBeOnTheScreen();

    await pressButton('Got it');

    await waitUntilTextIsAbsent('Your post is waiting for a moderator');
  });
});
