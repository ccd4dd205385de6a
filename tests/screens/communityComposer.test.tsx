import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAccount } from '../support/accounts';
import {
  createAuthor,
  createTestPost,
  createTestReply,
  createUniqueText,
  deleteTestPosts,
  listOwnPosts,
} from '../support/communityFixtures';
import {
  POST_FIELD_LABEL,
  renderComposer,
  renderPost,
  sendPost,
  sendReply,
} from '../support/communitySteps';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { countDrafts } from '../support/stores';
import { dropNextResponse } from '../support/testServices';

afterEach(deleteTestPosts);

describe('posts', () => {
  it('publishes the first post only after the guidelines are accepted', async () => {
    const text = createUniqueText('Post');
    const app = await renderComposer({ seed: undefined });
    await pressControl('radio', 'Advice');
    await sendPost(text);
    expect(await listOwnPosts(app.account)).toEqual([]);

    await pressButton('Agree and share');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(await listOwnPosts(app.account)).toMatchObject([{ text, category: 'advice' }]);
  });

  it('opens the feed after publishing from another tab', async () => {
    const text = createUniqueText('Post');
    await renderComposer({ route: '/rooms' });
    await act(async () => router.navigate('/community/compose'));

    await sendPost(text);

    expect(await screen.findByRole('button', { name: text })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  it('defaults to the category of the feed filter', async () => {
    await renderComposer({ route: '/community' });
    await pressControl('radio', 'Advice');

    await pressButton('Share');

    expect(await screen.findByPlaceholderText(/^Ask a question/)).toBeOnTheScreen();
  });

  it('discards the draft after confirmation', async () => {
    const app = await renderComposer();
    await fillField(POST_FIELD_LABEL, 'Half a thought');

    await pressButton('More options');
    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(countDrafts(app.store)).toBe(0);
  });

  it('restores the draft after a restart', async () => {
    const app = await renderComposer();
    await fillField(POST_FIELD_LABEL, 'Half a thought');

    await app.restart('/community/compose');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('does not publish an offline attempt after reconnecting', async () => {
    const app = await renderComposer({ isOnline: false });
    await sendPost('Written on the bus');
    await screen.findByText(/^Can't reach the server/);

    await app.setOnline(true);
    await app.syncRecords();

    expect(await listOwnPosts(app.account)).toEqual([]);
    expect(screen.getByDisplayValue('Written on the bus')).toBeOnTheScreen();
  });

  it('shows the daily limit as a plain sentence', async () => {
    const account = await createAuthor();
    for (let postCount = 0; postCount < 10; postCount += 1) {
      await account.api.delete(`/posts/${(await createTestPost({ author: account })).id}`);
    }
    await renderComposer({ account });

    await sendPost('One more');

    expect(await screen.findByText(/^You've shared 10 posts today/)).toBeOnTheScreen();
  });

  it('tells the author that a held post is waiting for a moderator', async () => {
    await renderComposer();

    await sendPost('You are disgusting.');

    expect(await screen.findByText('Your post is waiting for a moderator')).toBeOnTheScreen();
  });
});

describe('replies', () => {
  it('awards the Supporter badge for the tenth reply to another member', async () => {
    const [account, post] = await Promise.all([createAccount(), createTestPost()]);
    await Promise.all(Array.from({ length: 9 }, () => createTestReply(account, post)));
    await renderPost(post, { account });
    expect(screen.queryByText('New badge: Supporter')).toBeNull();

    await sendReply('Keep going.');

    expect(await screen.findByText('New badge: Supporter')).toBeOnTheScreen();
  });

  it('keeps an edit that was made after a lost response', async () => {
    const app = await renderPost(await createTestPost());
    dropNextResponse(app.services, '/replies');
    await sendReply('First version');
    await screen.findByText(/^Can't reach the server/);

    await sendReply('Second version');

    expect(await screen.findByText(/^Your earlier version had already/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Second version')).toBeOnTheScreen();
  });

  it('deletes the member’s own reply after confirmation', async () => {
    const [account, post] = await Promise.all([createAccount(), createTestPost()]);
    await createTestReply(account, post);
    await renderPost(post, { account });

    await pressButton('Options for reply by Robin');
    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });
});
