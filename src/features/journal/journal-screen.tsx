import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { FloatingAddButton } from '@/ui/components/floating-add-button';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { spacing } from '@/ui/theme';
import { EntryList } from './entry-list';
import { JournalEmptyState } from './journal-empty-state';
import { PromptCard } from './prompt-card';

export function JournalScreen(): ReactElement {
  const store = useAppStore();
  const entries = useAppState((state) => state.data.journalEntries);

  function openNewEntry(): void {
    if (requireAccess(store)) router.navigate('/entry/new');
  }

  return (
    <Screen>
      {entries.length === 0 ? (
        <ScrollContent isInTab>
          <PageHeader eyebrow="Just for you" title="Journal" />
          <JournalEmptyState onWrite={openNewEntry} />
        </ScrollContent>
      ) : (
        <EntryList
          entries={entries}
          header={
            <View style={styles.header}>
              <PageHeader eyebrow={formatCount(entries.length, 'small moment')} title="Journal" />
              <PromptCard onPress={openNewEntry} />
            </View>
          }
        />
      )}
      <FloatingAddButton label="New entry" onPress={openNewEntry} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
