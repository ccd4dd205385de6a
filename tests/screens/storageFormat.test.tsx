import { screen } from '@testing-library/react-native';

import { getEntry, listAllEntries } from '@/storage/shards';

import fixture from '../fixtures/storage-v1.json';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const VERSION_1_RECORD_TYPE_COUNT = 19;

const fixtureEntries = Object.entries(fixture).flatMap(([key, entries]) => {
  const type = key.match(/:records:(\w+):/)?.[1];
  return type ? entries.map((entry) => ({ type, entry })) : [];
});

async function launchFixture(route = '/') {
  const services = createTestServices();
  services.network.setOnline(false);
  await services.tokenStore.setToken('offline');
  await services.storage.multiSet(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return launchApp(services, route);
}

describe('storage format version 1', () => {
  it('opens a collection of every record type', async () => {
    const { store } = await launchFixture();

    const collections = Object.values(store.state.getState().collections);
    const filledCollections = collections.filter(
      (collection) => listAllEntries(collection).length > 0,
    );
    expect(filledCollections).toHaveLength(VERSION_1_RECORD_TYPE_COUNT);
  });

  it('finds each record and tombstone by id, with its fields and syncState', async () => {
    const { store } = await launchFixture();

    const openedEntries = fixtureEntries.map(({ type, entry }) => ({
      type,
      entry: getEntry(store.getCollection(type), entry.record.id),
    }));
    expect(openedEntries).toMatchObject(fixtureEntries);
  });

  it('restores a draft', async () => {
    await launchFixture();

    await pressButton('Add goal');

    expect(await screen.findByLabelText('One small step')).toHaveDisplayValue('Half a thou');
  });

  it('restores a local setting', async () => {
    await launchFixture('/settings');

    expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
  });
});
