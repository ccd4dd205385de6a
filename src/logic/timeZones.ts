import { rawTimeZones } from '@vvo/tzdb';

import { normalizeSearchText } from './text';

export interface TimeZoneOption {
  /** IANA name. */
  name: string;
  /** Every IANA name of the zone, former names included. */
  aliases: readonly string[];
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
      aliases: zone.group,
      description: `${zone.countryName} · ${zone.alternativeName}`,
    }));
}

/** Returns a name of `option` that this device supports. Old systems lack renamed zones. */
export function findSupportedName(option: TimeZoneOption): string | undefined {
  return [option.name, ...option.aliases].find((timeZone) => {
    try {
      Intl.DateTimeFormat('en-US', { timeZone });
      return true;
    } catch {
      return false;
    }
  });
}
