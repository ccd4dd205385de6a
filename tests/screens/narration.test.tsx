import { act, screen, waitFor } from '@testing-library/react-native';

import { getDailyContent } from '@/logic/challenges/dailyContent';
import { updateNarrationSettings } from '@/services/narration/narrationSettings';
import { getToday } from '@/services/profile';

import { createSpeechStandIn } from '../../dev/standIns/speech';
import { pressButton, pressControl, setAppState } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

function createServices(speechOverrides) {
  return Object.assign(createTestServices(), {
    speech: { ...createSpeechStandIn(), ...speechOverrides },
  });
}

describe('narration button', () => {
  it('speaks today’s quote on Home', async () => {
    const app = await renderApp();

    await pressButton('Listen');

    const { quote } = getDailyContent(getToday(app.store));
    expect(app.services.speech.utterances).toEqual([{ text: quote, voiceId: null, rate: 1 }]);
  });

  it('is hidden when the device has no voice', async () => {
    const app = await renderApp({ route: '/challenges' });
    await screen.findByRole('button', { name: 'Listen' });

    await setAppState('background');
    app.services.speech.listVoices = async () => [];
    await setAppState('active');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull());
  });

  it.each([
    ['Stop is pressed', () => pressButton('Stop')],
    ['another screen opens', () => pressButton(/^Today’s challenge/)],
    ['the app enters the background', () => setAppState('background')],
  ])('stops speaking when %s', async (_, interruptNarration) => {
    const { services } = await renderApp();
    await pressButton('Listen');
    await waitFor(() => expect(services.speech.isSpeaking()).toBe(true));

    await interruptNarration();

    expect(services.speech.isSpeaking()).toBe(false);
  });

  it('stops speaking when its text changes', async () => {
    const { services } = await renderApp({ route: '/challenges/tips/paper' });
    await pressButton('Start with the newest post, New');
    await pressButton('Listen');

    await pressButton('Next tip');

    expect(services.speech.isSpeaking()).toBe(false);
  });

  it('returns to Listen when the utterance ends', async () => {
    const { services } = await renderApp({ route: '/challenges' });
    await pressButton('Listen');

    await act(() => services.speech.stopSpeaking());

    expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
  });

  it('shows a message when the engine fails', async () => {
    const services = createServices({
      speakText: () => Promise.reject(new Error('engine failed')),
    });
    await renderApp({ route: '/challenges', services });

    await pressButton('Listen');

    expect(await screen.findByText(/We couldn’t read that aloud/)).toBeOnTheScreen();
  });

  it('uses the default voice when the saved voice was uninstalled', async () => {
    const { services } = await renderApp({
      route: '/challenges',
      seed: (store) => updateNarrationSettings(store, { voiceId: 'uninstalled' }),
    });

    await pressButton('Listen');

    expect(services.speech.utterances).toMatchObject([{ voiceId: null }]);
  });
});

describe('narration settings', () => {
  it('plays the sample with the selected voice and rate', async () => {
    const { services } = await renderApp({ route: '/settings' });
    await pressButton('Narration');

    await pressControl('radio', 'Moira');
    await pressControl('radio', 'Slower');
    await pressButton('Hear a sample');

    expect(services.speech.utterances).toMatchObject([
      { voiceId: 'stand-in.en-IE.Moira', rate: 0.75 },
    ]);
  });

  it('explains that the device has no voice', async () => {
    await renderApp({
      route: '/settings',
      services: createServices({ listVoices: async () => [] }),
    });

    expect(await screen.findByText(/This phone has no English voice/)).toBeOnTheScreen();
  });

  it('lists the voices again after a failure', async () => {
    const listVoices = jest.fn(createSpeechStandIn().listVoices);
    listVoices.mockRejectedValueOnce(new Error('engine failed'));
    await renderApp({ route: '/settings', services: createServices({ listVoices }) });
    await screen.findByText(/We couldn’t check this phone’s voices/);

    await pressButton('Narration');

    expect(await screen.findByText('Voice and speed')).toBeOnTheScreen();
  });
});
