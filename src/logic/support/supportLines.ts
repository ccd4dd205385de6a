import { OTHER_COUNTRY, SUPPORT_COUNTRIES, type SupportCountry } from '@/data/support/supportLines';

export function getSupportCountry(countryCode: string | null): SupportCountry {
  return SUPPORT_COUNTRIES.find(({ code }) => code === countryCode) ?? OTHER_COUNTRY;
}
