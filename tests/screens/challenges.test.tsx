import { screen } from '@testing-library/react-native';

import { getDailyContent } from '@/logic/challenges/dailyContent';
import { addLocalDays } from '@/logic/dates';
import { PROFILE_ID } from '@/logic/records';
import { getToday } from '@/services/profile';
import { getProgress, grantXp } from '@/services/xpAwards';

import { openHeadlessSession } from '../support/accounts';
import { pressButton, pressControl, setAppState, setSystemDate } from '../support/interactions';
import { listSyncedRecords, renderApp } from '../support/renderApp';

function getChallenge(store, dayOffset = 0) {
  return getDailyContent(addLocalDays(getToday(store), dayOffset)).challenge;
}

/** Opens the archive of a member who joined five years ago and completed yesterday's challenge. */
async function renderArchive() {
  const app = await renderApp({
    route: '/challenges',
    isOnline: false,
    seed: (store) => {
      const createdAt = `${addLocalDays(getToday(store), -1826)}T12:00:00.000Z`;
      store.updateRecord('profile', PROFILE_ID, { createdAt });
      grantXp(store, 'challenge', addLocalDays(getToday(store), -1));
    },
  });
  await pressControl('radio', 'Past challenges');
  return app;
}

describe('today’s challenge', () => {
  it('gives 15 XP and starts the streak when marked done on Home', async () => {
    const app = await renderApp({ isOnline: false });

    await pressButton('Mark done');

    expect(screen.getByText('Done · +15 XP')).toBeOnTheScreen();
    expect(getProgress(app.store)).toMatchObject({ totalXp: 15, currentStreak: 1 });
  });

  it('opens its description from Home', async () => {
    const app = await renderApp();

    await pressButton(/^Today’s challenge/);

    expect(await screen.findByText(getChallenge(app.store).description)).toBeOnTheScreen();
  });

  it.each(['/', '/challenges'])('removes the XP on Undo at %s', async (route) => {
    const app = await renderApp({ route });
    await pressButton('Mark done');

    await pressButton('Undo');

    expect(getProgress(app.store).totalXp).toBe(0);
  });

  it('gives XP once when two phones complete it offline', async () => {
    const app = await renderApp({ route: '/challenges', isOnline: false });
    const secondPhone = await openHeadlessSession(app.account);
    await pressButton('Mark done');
    grantXp(secondPhone.store, 'challenge', getToday(secondPhone.store));

    await app.setOnline(true);
    await app.syncRecords();
    await secondPhone.sync.syncRecordsOrThrow();
    await app.syncRecords();

    expect([app.store, secondPhone.store].map((store) => getProgress(store).totalXp)).toEqual([
      15, 15,
    ]);
  });

  it('is replaced after midnight in the member’s time zone', async () => {
    setSystemDate('2027-01-05T10:30:00Z');
    await renderApp({ route: '/challenges', profile: { timezone: 'Pacific/Auckland' } });
    await pressButton('Mark done');
    await setAppState('background');

    jest.setSystemTime(new Date('2027-01-05T11:01:00Z'));
    await setAppState('active');

    expect(screen.getByText(getDailyContent('2027-01-06').challenge.title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });
});

describe('archive', () => {
  it('shows the total', async () => {
    await renderArchive();

    expect(screen.getByText('1 challenge done')).toBeOnTheScreen();
  });

  it('marks only the completed date', async () => {
    await renderArchive();

    expect(screen.getByText(/· Done$/)).toHaveTextContent('Yesterday · Done');
  });

  it('opens the description of a past challenge', async () => {
    const app = await renderArchive();

    await pressButton(/Yesterday/);

    expect(await screen.findByText(getChallenge(app.store, -1).description)).toBeOnTheScreen();
  });

  it('renders only the first rows of five years', async () => {
    await renderArchive();

    expect(screen.getAllByRole('button').length).toBeLessThan(30);
  });
});

describe('tips', () => {
  it('counts the tips that were opened', async () => {
    await renderApp({ route: '/challenges' });
    await pressControl('radio', 'Tips');
    await pressButton('Letting go, 0 of 8 read');

    await pressButton('Practise on the easy things, New');
    await pressButton('Next tip');
    await pressButton('Close');
    await pressButton('Back');

    expect(await screen.findByText('2 of 64 tips read')).toBeOnTheScreen();
  });

  it('syncs a read tip to a second phone', async () => {
    const app = await renderApp({ route: '/challenges/tips/letting-go' });

    await pressButton('Practise on the easy things, New');

    expect(await listSyncedRecords(app, 'tipRead')).toMatchObject([{ id: 'easy-first' }]);
  });

  it('redirects an unknown topic to Challenges & tips', async () => {
    await renderApp({ route: '/challenges/tips/unknown' });

    expect(await screen.findByText('Challenges & tips')).toBeOnTheScreen();
  });
});
