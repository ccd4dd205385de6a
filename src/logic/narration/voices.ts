export interface DeviceVoice {
  id: string;
  /** Display name. Android has none and repeats `id`. */
  name: string;
  /** BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface NarrationVoice {
  id: string;
  name: string;
  accent: string;
}

/** Accent names by region subtag, in display order. */
const ACCENTS = new Map([
  ['GB', 'British'],
  ['IE', 'Irish'],
  ['US', 'American'],
  ['CA', 'Canadian'],
  ['AU', 'Australian'],
  ['NZ', 'New Zealand'],
  ['IN', 'Indian'],
  ['ZA', 'South African'],
  ['NG', 'Nigerian'],
]);
const FALLBACK_ACCENT = 'English';
const ACCENT_ORDER = [...ACCENTS.values(), FALLBACK_ACCENT];

// iOS lists sound effects ("Bells", "Bad News") as voices under this prefix.
const IOS_NOVELTY_VOICE_PREFIX = 'com.apple.speech.synthesis.voice.';
// These Android voices synthesize on a remote server: they fail offline and disclose the text.
const ANDROID_NETWORK_VOICE_SUFFIX = '-network';

function canNarrate({ id, language }: DeviceVoice): boolean {
  return (
    language.split('-')[0] === 'en' &&
    !id.startsWith(IOS_NOVELTY_VOICE_PREFIX) &&
    !id.endsWith(ANDROID_NETWORK_VOICE_SUFFIX)
  );
}

function getAccent({ language }: DeviceVoice): string {
  return ACCENTS.get(language.split('-')[1] ?? '') ?? FALLBACK_ACCENT;
}

function compareVoices(left: DeviceVoice, right: DeviceVoice): number {
  return (
    ACCENT_ORDER.indexOf(getAccent(left)) - ACCENT_ORDER.indexOf(getAccent(right)) ||
    left.name.localeCompare(right.name)
  );
}

/** Selects the voices that can read English offline, and numbers those without a display name. */
export function selectNarrationVoices(deviceVoices: readonly DeviceVoice[]): NarrationVoice[] {
  return deviceVoices
    .filter(canNarrate)
    .sort(compareVoices)
    .map((voice, index) => ({
      id: voice.id,
      name: voice.name === voice.id ? `Voice ${index + 1}` : voice.name,
      accent: getAccent(voice),
    }));
}
