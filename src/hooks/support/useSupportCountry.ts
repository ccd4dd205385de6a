import { getLocales } from 'expo-localization';
import { useState } from 'react';

import type { SupportCountry } from '@/data/support/supportLines';
import { useSessionState } from '@/hooks/useSession';
import { useSessionSelector } from '@/hooks/useSessionSelector';
import { getSupportCountry } from '@/logic/support/supportLines';
import { getPreferences, updatePreferences } from '@/services/profile';

interface SupportCountryState {
  country: SupportCountry;
  selectCountry: (countryCode: string) => void;
}

/** Defaults to the device's region. A selection is saved only while a member is signed in. */
export function useSupportCountry(): SupportCountryState {
  const session = useSessionState();
  const savedCode = useSessionSelector((store) => getPreferences(store).supportCountry);
  const [unsavedCode, setUnsavedCode] = useState(() => getLocales()[0].regionCode);

  function selectCountry(countryCode: string): void {
    if (session.status === 'signed_in') {
      updatePreferences(session.member.store, { supportCountry: countryCode });
    } else {
      setUnsavedCode(countryCode);
    }
  }

  return { country: getSupportCountry(savedCode ?? unsavedCode), selectCountry };
}
