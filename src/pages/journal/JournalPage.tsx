import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DatedList } from '@/components/common/DatedList';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { DraftNotice } from '@/components/journal/DraftNotice';
import { EntryCard } from '@/components/journal/EntryCard';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useJournalSearch } from '@/hooks/journal/useJournalSearch';
import { formatCount } from '@/logic/formatting';
import { createExcerpt } from '@/logic/journal/search';
import { spacing } from '@/theme/tokens';

function openNewEntry(): void {
  router.navigate('/journal/new');
}

interface SearchSummaryProps {
  matchCount: number;
  onClear: () => void;
}

function SearchSummary({ matchCount, onClear }: SearchSummaryProps): ReactElement {
  const summary = `${formatCount(matchCount, 'entry', 'entries')} found`;
  useAnnouncement(summary);
  return (
    <View style={styles.searchSummary}>
      <AppText variant="caption" color="onSurfaceVariant">
        {summary}
      </AppText>
      <Button label="Clear search" variant="text" compact onPress={onClear} />
    </View>
  );
}

export function JournalPage(): ReactElement {
  const [query, setQuery] = useState('');
  const { entryCount, searchTerms, matchingEntries } = useJournalSearch(query);

  if (entryCount === 0) {
    return (
      <Screen title="Journal">
        <DraftNotice />
        <EmptyState
          illustration="journal"
          title="Your reflections will appear here"
          message="A face and a few words are plenty. Your answers to exercises are kept here too."
          action={{ label: 'Write my first entry', onPress: openNewEntry }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Journal"
      scrollable={false}
      actions={
        <Button label="Write" icon="create-outline" variant="tonal" onPress={openNewEntry} />
      }
      header={
        <View style={styles.search}>
          <TextField
            label="Search your journal"
            hideLabel
            placeholder="Search your journal"
            icon="search"
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
          {searchTerms.length > 0 && (
            <SearchSummary matchCount={matchingEntries.length} onClear={() => setQuery('')} />
          )}
        </View>
      }
    >
      <DatedList
        // A new search starts at the top of its results.
        key={searchTerms.join(' ')}
        items={matchingEntries}
        header={searchTerms.length === 0 ? <DraftNotice /> : undefined}
        renderItem={(entry) => (
          <EntryCard entry={entry} excerpt={createExcerpt(entry, searchTerms)} />
        )}
        emptyState={
          <EmptyState
            illustration="search"
            title="Nothing matches that yet"
            message="Try one word, or part of a word."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.sm },
  searchSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
