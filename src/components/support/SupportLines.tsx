import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSupportCountry } from '@/hooks/support/useSupportCountry';
import { spacing } from '@/theme/tokens';

import { ContactButton } from './ContactButton';
import { CountryRow } from './CountryRow';
import { SupportCard } from './SupportCard';

/** The support and emergency numbers of the member's country. Needs no session or network. */
export function SupportLines(): ReactElement {
  const { country, selectCountry } = useSupportCountry();

  return (
    <View style={styles.list}>
      <CountryRow country={country} onSelect={selectCountry} />
      {country.lines.map(({ name, description, contactMethods, phoneNumber, textKeyword }) => (
        <SupportCard
          key={name}
          title={name}
          caption={description}
          icon={contactMethods.includes('call') ? 'heart' : 'chatbubbles'}
          pastel={contactMethods.includes('call') ? 'rose' : 'sky'}
        >
          {contactMethods.map((contactMethod) => (
            <ContactButton
              key={contactMethod}
              contactMethod={contactMethod}
              phoneNumber={phoneNumber}
              textKeyword={textKeyword}
              variant={contactMethod === 'call' ? 'primary' : 'secondary'}
            />
          ))}
        </SupportCard>
      ))}
      {country.lines.length === 0 && (
        <SupportCard
          title="Someone to talk to"
          caption="We don’t have a support line for your country. Your doctor or local health service can give you one."
          icon="heart"
          pastel="rose"
        />
      )}
      <SupportCard
        title="In an emergency"
        caption={
          country.emergencyNumbers.length > 0
            ? 'For a fire, a bad fall, or if you can’t keep yourself or someone else safe.'
            : 'For a fire, a bad fall, or if you can’t keep yourself or someone else safe, call your local emergency number.'
        }
        icon="medkit"
        pastel="peach"
      >
        {country.emergencyNumbers.map((phoneNumber) => (
          <ContactButton
            key={phoneNumber}
            contactMethod="call"
            phoneNumber={phoneNumber}
            variant="secondary"
          />
        ))}
      </SupportCard>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
