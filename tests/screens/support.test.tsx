import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { pressButton, pressControl } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

const CHECKLIST_ITEM = 'My outside doors open fully';

function setDeviceRegion(regionCode) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
}

function launchSignedOutOffline(services = createTestServices()) {
  services.network.setOnline(false);
  return launchApp(services, '/support');
}

async function selectCountry(name) {
  await pressButton('Change country');
  await pressControl('radio', name);
}

beforeEach(() => {
  setDeviceRegion('GB');
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
});

describe('signed out and offline', () => {
  it.each([
    ['GB', 'Call 116 123', 'tel:116123'],
    ['CA', 'Call 911', 'tel:911'],
    ['IE', 'Call 1800 247 247', 'tel:1800247247'],
    ['AU', 'Call 000', 'tel:000'],
    ['NZ', 'Call 1737', 'tel:1737'],
    ['GB', 'International OCD Foundation', 'https://hoarding.iocdf.org'],
  ])('in region %s, "%s" opens %s', async (regionCode, buttonName, expectedUrl) => {
    setDeviceRegion(regionCode);
    await launchSignedOutOffline();

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it.each([
    ['GB', 'Text SHOUT to 85258', '85258', 'SHOUT'],
    ['US', 'Text 988', '988', ''],
  ])(
    'in region %s, "%s" composes a message to %s with body "%s"',
    async (regionCode, buttonName, expectedNumber, expectedBody) => {
      const services = createTestServices();
      setDeviceRegion(regionCode);
      await launchSignedOutOffline(services);

      await pressButton(buttonName);

      expect(services.textMessages.composeMessage).toHaveBeenCalledWith(
        expectedNumber,
        expectedBody,
      );
    },
  );

  it.each(['FR', null])('points region %s to its local emergency number', async (regionCode) => {
    setDeviceRegion(regionCode);

    await launchSignedOutOffline();

    expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  });

  it('shows the lines of a selected country', async () => {
    await launchSignedOutOffline();

    await selectCountry('Australia');

    expect(await screen.findByRole('button', { name: 'Call 13 11 14' })).toBeOnTheScreen();
  });

  it('repeats the number when the device has no dialler', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('no handler for tel:'));
    await launchSignedOutOffline();

    await pressButton('Call 116 123');

    expect(await screen.findByText(/Call 116 123 from any phone/)).toBeOnTheScreen();
  });

  it('lists the safety checklist without checkboxes', async () => {
    await launchSignedOutOffline();

    expect(screen.getByText(CHECKLIST_ITEM)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('states that Sunpatch is self-help', async () => {
    await launchSignedOutOffline();

    expect(screen.getByText(/Sunpatch is self-help based on CBT/)).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  it('keeps the selected country after a restart', async () => {
    const app = await renderApp({ route: '/support' });
    await selectCountry('New Zealand');

    await app.restart('/support');

    expect(screen.getByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
  });

  it('keeps a checked safety item after a restart', async () => {
    const app = await renderApp({ route: '/support' });
    await pressControl('checkbox', CHECKLIST_ITEM);

    await app.restart('/support');

    expect(screen.getByRole('checkbox', { name: CHECKLIST_ITEM })).toBeChecked();
  });

  it('removes an unchecked safety item from the count', async () => {
    await renderApp({ route: '/support' });
    await pressControl('checkbox', CHECKLIST_ITEM);

    await pressControl('checkbox', CHECKLIST_ITEM);

    expect(screen.getByText(/^0 of 10 in place/)).toBeOnTheScreen();
  });
});
