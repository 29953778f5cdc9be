import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDate } from '@/core/domain/format';
import type { JournalEntry } from '@/core/domain/journal-entry';
import { groupEntriesByMonth, type JournalMonth } from '@/core/domain/journal-months';
import { useAppState } from '@/core/store/store-context';
import { FLOATING_BUTTON_CLEARANCE } from '@/ui/components/floating-add-button';
import { SectionHeader } from '@/ui/components/section-header';
import { useTabBarClearance } from '@/ui/navigation/tab-bar-metrics';
import { spacing } from '@/ui/theme';
import { EntryCard } from './entry-card';

type ListItem = JournalMonth | JournalEntry;

/** The default anchors the viewport to a row, which would keep a new first entry out of view. */
const NO_SCROLL_ANCHOR = { disabled: true };

function isMonth(item: ListItem): item is JournalMonth {
  return 'entries' in item;
}

function MonthHeading({ month }: { month: JournalMonth }): ReactElement {
  const locale = useAppState((state) => state.locale);
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={formatDate(month.startDate, 'month', locale)}
        detail={formatCount(month.entries.length, 'moment')}
      />
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return isMonth(item) ? <MonthHeading month={item} /> : <EntryCard entry={item} />;
}

function getItemKey(item: ListItem): string {
  return isMonth(item) ? item.startDate : item.id;
}

function getItemType(item: ListItem): string {
  if (isMonth(item)) return 'month';
  return item.photoFileName ? 'photo-entry' : 'entry';
}

interface EntryListProps {
  entries: JournalEntry[];
  header: ReactElement;
}

export function EntryList({ entries, header }: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const paddingBottom = useTabBarClearance() + FLOATING_BUTTON_CLEARANCE;
  const items = useMemo(
    () => groupEntriesByMonth(entries).flatMap((month) => [month, ...month.entries]),
    [entries],
  );
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } });
