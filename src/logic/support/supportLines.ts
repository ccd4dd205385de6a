import {
  OTHER_COUNTRY,
  SUPPORT_COUNTRIES,
  type ContactMethod,
  type SupportCountry,
} from '@/data/support/supportLines';

export function getSupportCountry(countryCode: string | null): SupportCountry {
  return SUPPORT_COUNTRIES.find(({ code }) => code === countryCode) ?? OTHER_COUNTRY;
}

/**
 * Returns the URL that opens the dialler or the messaging app. It has no message body, because
 * Apple documents `sms:` URLs as holding a number only.
 */
export function buildContactUrl(contactMethod: ContactMethod, phoneNumber: string): string {
  const scheme = contactMethod === 'call' ? 'tel' : 'sms';
  return `${scheme}:${phoneNumber.replace(/ /g, '')}`;
}
