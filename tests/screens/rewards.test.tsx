import { act, screen } from '@testing-library/react-native';

import { getPet } from '@/services/profile';
import { grantXp } from '@/services/xpAwards';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedActiveDates, seedXp } from '../support/stores';

const CELEBRATION_TITLE = /You reached level|New badge|Unlocked:/;

async function renderRewards(totalXp) {
  const app = await renderApp({ route: '/rewards', seed: (store) => seedXp(store, totalXp) });
  await screen.findByText('Badges & rewards');
  return app;
}

function completeGoal(app) {
  return act(async () => grantXp(app.store, 'goal', 'goal-1'));
}

describe('badges', () => {
  it('shows the progress of a locked badge', async () => {
    await renderApp({
      route: '/rewards',
      seed: (store) => seedActiveDates(store, ['2026-03-01', '2026-03-02', '2026-03-03']),
    });

    expect(await screen.findByText('3 of 7 days')).toBeOnTheScreen();
  });

  it('shows earnedAt in the time zone of the profile', async () => {
    await renderApp({
      route: '/rewards',
      profile: { timezone: 'Pacific/Auckland' },
      seed: (store) =>
        store.saveRecord('userBadge', { id: 'supporter', earnedAt: '2026-03-01T20:00:00.000Z' }),
    });

    expect(await screen.findByText('Earned 2 Mar 2026')).toBeOnTheScreen();
  });
});

describe('wardrobe', () => {
  it('equips an unlocked accessory', async () => {
    const app = await renderRewards(400);
    await pressControl('radio', 'Wardrobe');

    await pressControl('checkbox', 'Cosy scarf');

    expect(getPet(app.store).accessories).toEqual(['scarf']);
  });

  it('unequips a worn accessory', async () => {
    const app = await renderRewards(400);
    await pressControl('radio', 'Wardrobe');
    await pressControl('checkbox', 'Cosy scarf');

    await pressControl('checkbox', 'Cosy scarf');

    expect(getPet(app.store).accessories).toEqual([]);
  });

  it('shows the unlock level of a locked accessory', async () => {
    await renderRewards(395);

    await pressControl('radio', 'Wardrobe');

    expect(screen.getByLabelText('Cosy scarf, unlocks at level 5')).toBeOnTheScreen();
  });
});

describe('celebrations', () => {
  it('shows the next celebration after one is dismissed', async () => {
    await completeGoal(await renderRewards(195));
    await screen.findByText('Miso has hatched!');

    await pressButton('Lovely');

    expect(await screen.findByText('New badge: First step')).toBeOnTheScreen();
  });

  it('equips a new accessory from its celebration', async () => {
    const app = await renderRewards(395);
    await completeGoal(app);
    await pressButton('Lovely');

    await pressButton('Put it on');

    expect(getPet(app.store).accessories).toEqual(['scarf']);
  });

  it('does not replay after a restart', async () => {
    const app = await renderRewards(0);
    await completeGoal(app);
    await pressButton('Lovely');

    await app.restart('/rewards');

    await screen.findByText('1 of 6 earned');
    expect(screen.queryByText(CELEBRATION_TITLE)).not.toBeOnTheScreen();
  });

  it('does not replay after a restore on a second device', async () => {
    const app = await renderRewards(395);
    await completeGoal(app);
    await app.syncRecords();
    await screen.unmount();

    await renderApp({ route: '/rewards', account: app.account });

    await screen.findByText('1 of 6 earned');
    expect(screen.queryByText(CELEBRATION_TITLE)).not.toBeOnTheScreen();
  });
});
