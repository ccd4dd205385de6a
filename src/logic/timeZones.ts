import { rawTimeZones } from '@vvo/tzdb';

import { normalizeSearchText } from './searchText';

export interface TimeZoneOption {
  /** IANA name. */
  name: string;
  description: string;
}

/** Returns the city of an IANA name, for example "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns `timeZone` if it is an IANA name, and UTC otherwise (a device can report an offset). */
export function normalizeTimeZone(timeZone: string): string {
  return rawTimeZones.some((zone) => zone.group.includes(timeZone)) ? timeZone : 'UTC';
}

/** Returns the zones whose name, country or main cities contain `query`. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const searchText = normalizeSearchText(query.trim());
  return rawTimeZones
    .filter((zone) => {
      const terms = [formatTimeZone(zone.name), zone.countryName, zone.alternativeName];
      return normalizeSearchText([...terms, ...zone.mainCities].join(' ')).includes(searchText);
    })
    .map((zone) => ({
      name: zone.name,
      description: `${zone.countryName} · ${zone.alternativeName}`,
    }));
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a name of `timeZone` that this device supports. Old systems lack renamed zones. */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  if (isTimeZoneSupported(timeZone)) return timeZone;
  const aliases = rawTimeZones.find((zone) => zone.group.includes(timeZone))?.group;
  return aliases?.find(isTimeZoneSupported);
}
