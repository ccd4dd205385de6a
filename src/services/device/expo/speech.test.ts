import * as ExpoSpeech from 'expo-speech';

import { createExpoSpeech } from './speech';

jest.mock('expo-speech', () => ({ maxSpeechInputLength: 10, speak: jest.fn() }));

const speakMock = jest.mocked(ExpoSpeech.speak);
const OPTIONS = { voiceId: null, rate: 1 };

describe('createExpoSpeech', () => {
  afterEach(() => speakMock.mockReset());

  it('splits text that exceeds maxSpeechInputLength', async () => {
    speakMock.mockImplementation((_, options) => options?.onDone?.());

    await createExpoSpeech().speakText('one drawer at a time', OPTIONS);

    expect(speakMock.mock.calls.map(([text]) => text)).toEqual(['one drawer', 'at a time']);
  });

  it('resolves when the utterance is stopped', async () => {
    speakMock.mockImplementation((_, options) => options?.onStopped?.());

    await expect(createExpoSpeech().speakText('Hello', OPTIONS)).resolves.toBeUndefined();
  });

  it('rejects when the engine reports an error', async () => {
    speakMock.mockImplementation((_, options) => options?.onError?.(new Error('engine failed')));

    await expect(createExpoSpeech().speakText('Hello', OPTIONS)).rejects.toThrow('engine failed');
  });
});
