import { screen, waitFor } from '@testing-library/react-native';

import { POST_DRAFT_KEY } from '@/logic/community/draft';
import { addGoal } from '@/services/goals/goals';
import { NEW_ENTRY_DRAFT_KEY } from '@/services/journal/entries';
import { getExerciseDraftKey } from '@/services/learn/exercises';
import { getPet, getProfile } from '@/services/profile';
import { saveDraft } from '@/storage/drafts';

import { createAccount, openHeadlessSession, signInAccount } from '../support/accounts';
import { fillField, pressButton, pressControl, setAppState } from '../support/interactions';
import { REFLECTION_ID, seedJournalEntry } from '../support/learnFixtures';
import { renderApp } from '../support/renderApp';
import { signInThroughScreens } from '../support/signInSteps';

const seedGoal = (store) => addGoal(store, { title: 'Wash up' });

describe('preferences', () => {
  it.each([
    ['Display name', (store) => getProfile(store).displayName],
    ['Pet name', (store) => getPet(store).name],
  ])('syncs an edited %s', async (rowTitle, getName) => {
    const app = await renderApp({ route: '/settings' });

    await pressButton(rowTitle);
    await fillField('Name', ' Zoë ');
    await pressButton('Save');
    await app.syncRecords();

    expect(getName((await openHeadlessSession(app.account)).store)).toBe('Zoë');
  });

  it('keeps the theme across a restart', async () => {
    const app = await renderApp({ route: '/settings' });
    await pressButton('Theme');
    await pressControl('radio', 'Dark');

    await app.restart('/settings');

    expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  it('shows the pending count until the connection returns', async () => {
    const app = await renderApp({ route: '/settings', isOnline: false, seed: seedGoal });
    expect(screen.getByText('1 waiting')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('leads from Home to the reason for a rejected record', async () => {
    await renderApp({ seed: (store) => addGoal(store, { title: '' }) });

    await pressButton('See details');

    expect(await screen.findByText(/^Title: .*blank/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a ZIP file', async () => {
    const { services } = await renderApp({ route: '/settings/export' });

    await pressButton('Make my copy');

    await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
    expect(Buffer.from(services.sharedFiles[0].content).toString('ascii', 0, 2)).toBe('PK');
  });

  it('shares nothing when the sync before it fails', async () => {
    const { services } = await renderApp({ route: '/settings/export', isOnline: false });

    await pressButton('Make my copy');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(services.sharedFiles).toEqual([]);
  });

  it('names a draft that exists only on the phone', async () => {
    await renderApp({
      route: '/settings/export',
      seed: (store) => saveDraft(store, 'goal:new', { title: 'Half' }, {}),
    });

    expect(screen.getByText(/Unfinished: a goal/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('regression case 16: warns member A and leaves member B none of their data', async () => {
    const app = await renderApp({
      route: '/settings/sign-out',
      profile: { reminderTime: '20:00' },
      isOnline: false,
      seed: (store) => seedJournalEntry(store, { text: 'Private' }),
    });
    const { storage, notifier } = app.services;
    await waitFor(() => expect(notifier.scheduledTime).not.toBeNull());
    expect(screen.getByText(/1 journal entry/)).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Sign out and lose these', disabled: false });

    await pressButton('Sign out and lose these');
    await app.setOnline(true);
    await signInThroughScreens((await createAccount()).email);
    await screen.findByText('Today’s goals');

    expect(app.store.listRecords('journalEntry')).toEqual([]);
    expect((await storage.getAllKeys()).join()).not.toContain(app.account.userId);
    expect(notifier.scheduledTime).toBeNull();
  });

  it.each([
    [NEW_ENTRY_DRAFT_KEY, /Unfinished: a journal entry/],
    [POST_DRAFT_KEY, /Unfinished: a community post/],
    [getExerciseDraftKey(REFLECTION_ID), /Unfinished: the exercise “What I’d love to do at home”/],
  ])('names the draft %s', async (draftKey, expectedText) => {
    await renderApp({
      route: '/settings/sign-out',
      seed: (store) => saveDraft(store, draftKey, { text: 'Half' }, {}),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('revokes the token', async () => {
    const { account } = await renderApp({ route: '/settings/sign-out' });
    await screen.findByRole('button', { name: 'Sign out of this phone', disabled: false });

    await pressButton('Sign out of this phone');

    await waitFor(() =>
      expect(openHeadlessSession(account)).rejects.toMatchObject({ status: 401 }),
    );
  });

  it('reports a failed wipe and finishes it on a retry', async () => {
    const { services } = await renderApp({ route: '/settings/sign-out' });
    jest.spyOn(services.photoFiles, 'clearCaches').mockRejectedValueOnce(new Error('EIO'));
    await screen.findByRole('button', { name: 'Sign out of this phone', disabled: false });
    await pressButton('Sign out of this phone');
    await screen.findByText('We couldn’t finish signing you out');

    await pressButton('Try again');

    await screen.findByLabelText('Your e-mail');
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('revokes the tokens of other phones', async () => {
    const app = await renderApp({ route: '/settings' });
    const otherPhone = await signInAccount(app.account.email);

    await pressButton('Sign out of all other phones');
    await pressButton('Sign them out');
    await screen.findByText('Every other phone is now signed out.');

    await expect(openHeadlessSession(otherPhone)).rejects.toMatchObject({ status: 401 });
  });
});

describe('account deletion', () => {
  it('is disabled until the confirmation word is typed', async () => {
    await renderApp({ route: '/settings' });

    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'del');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('keeps the data when the server is unreachable', async () => {
    const app = await renderApp({ route: '/settings', isOnline: false, seed: seedGoal });

    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(app.store.listRecords('goal')).toHaveLength(1);
  });

  it('cannot be cancelled once the request is sent', async () => {
    const app = await renderApp({ route: '/settings' });
    app.services.handleRequest = () => new Promise(() => {});

    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled(),
    );
  });

  it('wipes a second phone', async () => {
    const app = await renderApp({ seed: seedGoal });
    await (await signInAccount(app.account.email)).api.delete('/account');

    await setAppState('active');

    expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
    await waitFor(async () => expect(await app.services.storage.getAllKeys()).toEqual([]));
  });
});
