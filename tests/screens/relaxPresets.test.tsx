import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../support/interactions';
import { FOCUS_PRESET } from '../support/relaxFixtures';
import { renderRelax, toggleSounds } from '../support/relaxSteps';
import { listSyncedRecords } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('presets', () => {
  function renderSavedPreset() {
    return renderRelax({
      route: '/relax/mixes',
      seed: (store) => store.saveRecord('focusPreset', FOCUS_PRESET),
    });
  }

  it('syncs a preset that was saved offline to another phone', async () => {
    const { app } = await renderRelax({ isOnline: false });
    await toggleSounds('Brown noise');
    await pressButton('Scene');
    await pressControl('radio', 'Seaside');
    await pressButton('Done');
    await pressButton('My mixes');
    await pressButton('Save current mix');
    await fillField('Name', '  Кухня 🌊 ');
    await pressButton('Save');

    await app.setOnline(true);

    expect(await listSyncedRecords(app, 'focusPreset')).toMatchObject([
      {
        name: 'Кухня 🌊',
        sounds: [{ soundId: 'brown_noise', volume: 0.7 }],
        timerMinutes: 15,
        sceneId: 'seaside',
      },
    ]);
  });

  it('applies the sounds and timer length of a preset', async () => {
    const { audio } = await renderSavedPreset();

    await pressButton('Play Evening sort');

    expect(await screen.findByText('25:00')).toBeOnTheScreen();
    expect(audio.getAudibleVolumes()).toEqual({ fireside: 0.9, rain: 0.3 });
  });

  it('renames a preset', async () => {
    await renderSavedPreset();
    await pressButton('Options for Evening sort');
    await pressButton('Rename');

    await fillField('Name', 'Sunday papers');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Play Sunday papers/ })).toBeOnTheScreen();
  });

  it('rejects a blank name', async () => {
    await renderSavedPreset();
    await pressButton('Save current mix');

    await fillField('Name', '   ');
    await pressButton('Save');

    expect(await screen.findByText('Please give your mix a name.')).toBeOnTheScreen();
  });

  it('shows the empty state after the last preset is deleted', async () => {
    await renderSavedPreset();
    await pressButton('Options for Evening sort');

    await pressButton('Delete');

    expect(await screen.findByText('Keep a mix you like')).toBeOnTheScreen();
  });
});
