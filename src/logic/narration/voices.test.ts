import { selectNarrationVoices } from './voices';

function createAndroidVoice(id: string, language: string) {
  return { id, name: id, language };
}

describe('selectNarrationVoices', () => {
  it.each([
    ['a voice of another language', createAndroidVoice('de-de-x-deb-local', 'de-DE')],
    ['an Android network voice', createAndroidVoice('en-gb-x-gba-network', 'en-GB')],
    [
      'an iOS novelty voice',
      { id: 'com.apple.speech.synthesis.voice.Bells', name: 'Bells', language: 'en-US' },
    ],
  ])('excludes %s', (_, voice) => {
    expect(selectNarrationVoices([voice])).toEqual([]);
  });

  it('numbers a voice that has no display name', () => {
    expect(selectNarrationVoices([createAndroidVoice('en-au-x-aua-local', 'en-AU')])).toEqual([
      { id: 'en-au-x-aua-local', name: 'Voice 1', accent: 'Australian' },
    ]);
  });

  it('orders by accent, with an unknown region last', () => {
    const voices = selectNarrationVoices([
      { id: '1', name: 'Alex', language: 'en' },
      { id: '2', name: 'Betty', language: 'en-US' },
      { id: '3', name: 'Clive', language: 'en-GB' },
    ]);

    expect(voices.map(({ accent }) => accent)).toEqual(['British', 'American', 'English']);
  });
});
