import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { TextField } from '@/components/common/TextField';
import { sortBy } from '@/logic/collections';
import {
  findSupportedTimeZone,
  formatTimeZone,
  searchTimeZones,
  type TimeZoneOption,
} from '@/logic/timeZones';

interface TimeZoneSearchProps {
  onSelect: (timeZone: string) => void;
}

export function TimeZoneSearch({ onSelect }: TimeZoneSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function selectOption(option: TimeZoneOption): void {
    const timeZone = findSupportedTimeZone(option.name);
    if (timeZone) onSelect(timeZone);
    else setErrorMessage('This phone doesn’t know that time zone. Please choose one nearby.');
  }

  return (
    <>
      <TextField
        label="City or country"
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        error={errorMessage}
      />
      <FlatList
        data={sortBy(searchTimeZones(query), (option) => formatTimeZone(option.name))}
        keyExtractor={(option) => option.name}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <ListRow
            title={formatTimeZone(item.name)}
            caption={item.description}
            onPress={() => selectOption(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title="No place by that name"
            message="Try your country, or a large city near you."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: 420, flexShrink: 1 },
});
