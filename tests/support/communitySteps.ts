import { act, screen, waitFor } from '@testing-library/react-native';

import { acceptGuidelines } from '@/services/community/guidelines';

import { createAccount } from './accounts';
import { createAuthor } from './communityFixtures';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { getSharedServer, runManagementCommand } from './testServer';

export const POST_FIELD_LABEL = 'What would you like to share?';

export async function renderComposer(options = {}) {
  const account = options.account ?? (await createAuthor());
  return renderApp({ route: '/community/compose', seed: acceptGuidelines, ...options, account });
}

export function renderPost(post, options = {}) {
  return renderApp({ route: `/community/posts/${post.id}`, seed: acceptGuidelines, ...options });
}

// Shared by the tests of one file, because each management command takes seconds to start.
let moderator;

export async function renderModerationQueue(options = {}) {
  if (!moderator) {
    moderator = await createAccount();
    runManagementCommand(getSharedServer().environment, 'moderator_role', 'grant', moderator.email);
  }
  return renderApp({ route: '/moderation', account: moderator, ...options });
}

export async function sendPost(text) {
  await fillField(POST_FIELD_LABEL, text);
  await pressButton('Post');
}

export async function sendReply(text) {
  await fillField('Your reply', text);
  await pressButton('Send reply');
}

export function receiveFeedEvent(app, event) {
  return act(async () => app.services.sockets.at(-1).receiveEvent(event));
}

export function waitUntilTextIsAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
