import { act, screen } from '@testing-library/react-native';

import { seedMood, seedPause, seedRatedRoom, seedSortingSession } from '../support/insightFixtures';
import { pressButton, pressControl, setSystemDate } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedActiveDates } from '../support/stores';

function renderProgress(seed) {
  setSystemDate('2026-03-10T12:00:00Z');
  return renderApp({ route: '/progress', isOnline: false, seed });
}

function seedThreeActiveDates(store) {
  seedActiveDates(store, ['2026-02-28', '2026-03-01', '2026-03-09']);
}

describe('with little or no data', () => {
  it('shows the empty state to a new member', async () => {
    await renderProgress();

    expect(screen.getByText('Your progress will grow here')).toBeOnTheScreen();
  });

  it('replaces the empty state when a record is saved', async () => {
    const app = await renderProgress();

    await act(async () => seedMood(app.store, '2026-03-10', 3));

    expect(screen.getByText(/Record your mood on 2 more days/)).toBeOnTheScreen();
  });

  it('offers an action in each section without data', async () => {
    await renderProgress(seedThreeActiveDates);

    for (const name of ['Record my mood', 'Go to Rooms', 'Try sorting practice', 'Try a pause']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('opens the Rooms tab from the section without a rated photo', async () => {
    await renderProgress(seedThreeActiveDates);

    await pressButton('Go to Rooms');

    expect(await screen.findByRole('heading', { name: 'Rooms' })).toBeOnTheScreen();
  });
});

describe('active days', () => {
  it('totals all months', async () => {
    await renderProgress(seedThreeActiveDates);

    expect(screen.getByLabelText('Active days: 3')).toBeOnTheScreen();
  });

  it('describes the current month', async () => {
    await renderProgress(seedThreeActiveDates);

    expect(screen.getByText(/on 2 days in March/)).toBeOnTheScreen();
  });

  it('marks the active dates of the previous month', async () => {
    await renderProgress(seedThreeActiveDates);

    await pressButton('Previous month');

    expect(screen.getByRole('img', { name: '28 February: active' })).toBeOnTheScreen();
  });

  it('stops paging at the first month with data', async () => {
    await renderProgress(seedThreeActiveDates);

    await pressButton('Previous month');

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });
});

describe('mood', () => {
  it('shows the mean mood of a date in the calendar', async () => {
    await renderProgress((store) => [3, 5].forEach((mood) => seedMood(store, '2026-03-04', mood)));

    await pressControl('radio', 'Mood');

    expect(screen.getByRole('img', { name: '4 March: Good' })).toBeOnTheScreen();
  });

  it('offers Support after three recorded days of low mood', async () => {
    await renderProgress((store) =>
      ['2026-03-07', '2026-03-08', '2026-03-09'].forEach((date) => seedMood(store, date, 2)),
    );

    await pressButton('Open Support');

    expect(await screen.findByText('You’re not alone')).toBeOnTheScreen();
  });

  it('describes the trend from three recorded days', async () => {
    await renderProgress((store) =>
      [2, 3, 4].forEach((mood) => seedMood(store, `2026-03-0${mood}`, mood)),
    );

    expect(screen.getByText(/last 3 days you recorded, your mood has lifted/)).toBeOnTheScreen();
  });
});

describe('rooms and practice', () => {
  it('shows the first and latest severity of a room', async () => {
    await renderProgress((store) => seedRatedRoom(store, 'Kitchen', [4, 3, 2]));

    expect(screen.getByRole('button', { name: 'Kitchen, 4 · Heavy, 2 · Mild' })).toBeOnTheScreen();
  });

  it('counts the decisions made', async () => {
    await renderProgress((store) => seedSortingSession(store, '2026-03-02', 70, 40));

    expect(screen.getByText(/You’ve made 10 decisions/)).toBeOnTheScreen();
  });

  it('charts distress before and after practice', async () => {
    await renderProgress((store) => seedSortingSession(store, '2026-03-02', 70, 40));

    expect(screen.getByRole('img', { name: '2 Mar: 70 before, 40 after' })).toBeOnTheScreen();
  });

  it('lists only the items that were left in the shop', async () => {
    await renderProgress((store) => {
      seedPause(store, 'Blue vase', 'left');
      seedPause(store, 'Kettle', 'acquired');
    });

    expect(screen.getByText('Blue vase')).toBeOnTheScreen();
    expect(screen.queryByText('Kettle')).toBeNull();
  });
});
