export type ContactMethod = 'call' | 'text';

interface SupportLine {
  name: string;
  description: string;
  /** As printed locally, with spaces. */
  phoneNumber: string;
  contactMethods: readonly ContactMethod[];
  /** The word that the first text message must contain. */
  textKeyword?: string;
}

export interface SupportCountry {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  lines: readonly SupportLine[];
  emergencyNumbers: readonly string[];
}

const LINE_988: SupportLine = {
  name: '988 crisis line',
  description: 'Someone to talk to, day or night.',
  phoneNumber: '988',
  contactMethods: ['call', 'text'],
};

const SAMARITANS: SupportLine = {
  name: 'Samaritans',
  description: 'Someone to listen, day or night.',
  phoneNumber: '116 123',
  contactMethods: ['call'],
};

/** Applies to every country without its own entry. `ZZ` is the code for an unknown region. */
export const OTHER_COUNTRY: SupportCountry = {
  code: 'ZZ',
  name: 'Somewhere else',
  lines: [],
  emergencyNumbers: [],
};

/** Confirm every number with its operator before each release. */
export const SUPPORT_COUNTRIES: readonly SupportCountry[] = [
  {
    code: 'AU',
    name: 'Australia',
    lines: [
      {
        name: 'Lifeline',
        description: 'Crisis support, day or night.',
        phoneNumber: '13 11 14',
        contactMethods: ['call'],
      },
    ],
    emergencyNumbers: ['000'],
  },
  { code: 'CA', name: 'Canada', lines: [LINE_988], emergencyNumbers: ['911'] },
  {
    code: 'IE',
    name: 'Ireland',
    lines: [
      SAMARITANS,
      {
        name: 'Pieta',
        description: 'For thoughts of suicide or self-harm.',
        phoneNumber: '1800 247 247',
        contactMethods: ['call'],
      },
    ],
    emergencyNumbers: ['112', '999'],
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    lines: [
      {
        name: '1737 support line',
        description: 'Trained support, day or night.',
        phoneNumber: '1737',
        contactMethods: ['call', 'text'],
      },
    ],
    emergencyNumbers: ['111'],
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    lines: [
      SAMARITANS,
      {
        name: 'Shout',
        description: 'Support by text, if talking feels hard.',
        phoneNumber: '85258',
        contactMethods: ['text'],
        textKeyword: 'SHOUT',
      },
    ],
    emergencyNumbers: ['999'],
  },
  { code: 'US', name: 'United States', lines: [LINE_988], emergencyNumbers: ['911'] },
  OTHER_COUNTRY,
];
