import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { SUPPORT_COUNTRIES, type SupportCountry } from '@/data/support/supportLines';

interface CountryRowProps {
  country: SupportCountry;
  onSelect: (countryCode: string) => void;
}

export function CountryRow({ country, onSelect }: CountryRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCountry(countryCode: string): void {
    onSelect(countryCode);
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.row}>
      <Icon name="location" size={20} color="onSurfaceVariant" />
      <AppText variant="bodyStrong" style={styles.name}>
        {country.name}
      </AppText>
      <Button
        label="Change"
        aria-label="Change country"
        variant="outlined"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Where are you?"
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionGroup label="Country">
          {SUPPORT_COUNTRIES.map(({ code, name }) => (
            <OptionCard
              key={code}
              title={name}
              selected={code === country.code}
              onPress={() => selectCountry(code)}
            />
          ))}
        </OptionGroup>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginHorizontal: 6 },
});
