import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './accounts';
import { acceptGuidelines } from './communityFixtures';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { getSharedServer, runManagementCommand } from './testServer';
import { createNetworkError, sendRequest } from './testServices';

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

/** The server stores the next reply, but its response never reaches the app. */
export function dropNextReplyResponse(services) {
  services.handleRequest = async (config) => {
    const response = await sendRequest(config);
    if (config.method !== 'post' || !config.url.endsWith('/replies')) return response;
    services.handleRequest = sendRequest;
    throw createNetworkError(config);
  };
}
