import type { Speech } from '@/services/device/speech';

import { narrationStore, startNarration, stopNarration, subscribeToNarration } from './narrator';

/** Each utterance lasts until `stopSpeaking` is called. */
function createSpeech() {
  let finishUtterance = () => {};
  return {
    listVoices: async () => [],
    speakText: jest.fn(() => new Promise<void>((resolve) => (finishUtterance = resolve))),
    stopSpeaking: async () => finishUtterance(),
  };
}

function startTestNarration(speech: Speech, ownerId: string) {
  return startNarration(speech, { ownerId, text: 'Hello', voiceId: null, rate: 1 });
}

function getActiveOwnerId() {
  return narrationStore.getState().activeNarration?.ownerId;
}

describe('narrator', () => {
  afterEach(() => narrationStore.setState({ activeNarration: null }));

  it('keeps a narration active when the one that it replaced ends', async () => {
    const speech = createSpeech();
    const firstNarration = startTestNarration(speech, 'first');
    await Promise.resolve();

    void startTestNarration(speech, 'second');
    await firstNarration;

    expect(getActiveOwnerId()).toBe('second');
  });

  it('ignores a stop from another owner', async () => {
    const speech = createSpeech();
    void startTestNarration(speech, 'first');

    await stopNarration(speech, 'second');

    expect(getActiveOwnerId()).toBe('first');
  });

  it('does not speak when stopped before the engine is ready', async () => {
    const speech = createSpeech();

    await Promise.all([startTestNarration(speech, 'first'), stopNarration(speech, 'first')]);

    expect(speech.speakText).not.toHaveBeenCalled();
  });

  it('ends the narration when the engine fails', async () => {
    const speech = createSpeech();
    speech.speakText.mockRejectedValue(new Error('engine failed'));

    await expect(startTestNarration(speech, 'first')).rejects.toThrow('engine failed');

    expect(getActiveOwnerId()).toBeUndefined();
  });

  it('notifies a subscriber of the start and the end', async () => {
    const speech = createSpeech();
    speech.speakText.mockResolvedValue();
    const listener = jest.fn();
    const unsubscribe = subscribeToNarration(listener);

    await startTestNarration(speech, 'first');
    unsubscribe();

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
