import { randomUUID } from 'node:crypto';

import { createAccount } from './accounts';

const testAuthors = [];

/** All tests share one feed, so each needs names and texts that no other test uses. */
export function createUniqueText(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Creates an account whose posts `deleteTestPosts` deletes. */
export async function createAuthor(profile = {}) {
  const displayName = profile.displayName ?? createUniqueText('Author');
  const account = await createAccount({ ...profile, displayName });
  testAuthors.push(account);
  return { ...account, displayName };
}

export async function listOwnPosts({ api }) {
  return (await api.get('/posts?mine=true')).data.results;
}

/** Removes this test's posts from the shared feed and from the moderation queue. */
export async function deleteTestPosts() {
  for (const { api } of testAuthors.splice(0)) {
    const posts = await listOwnPosts({ api });
    await Promise.all(posts.map((post) => api.delete(`/posts/${post.id}`)));
  }
}

export async function createTestPost({ author = undefined, ...fields } = {}) {
  const { api } = author ?? (await createAuthor());
  const body = { category: 'wins', text: createUniqueText('Post'), ...fields };
  return (await api.post('/posts', body)).data;
}

export async function createTestReply(author, post, text = 'Well done.') {
  return (await author.api.post(`/posts/${post.id}/replies`, { text })).data;
}

/** Reports `post` once per entry of `reasons`, each time as a new member. */
export async function reportTestPost(post, reasons) {
  for (const reason of reasons) {
    const { api } = await createAccount();
    await api.post('/reports', { targetType: 'post', targetId: post.id, reason });
  }
}
