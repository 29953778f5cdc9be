import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDate } from '@/core/domain/format';
import type { WeeklyLetter } from '@/core/domain/letters/letter';
import type { LocalDate } from '@/core/domain/local-date';
import { useAppState } from '@/core/store/store-context';
import { useMood } from '@/core/store/use-mood';
import { PetFace } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { SectionHeader } from '@/ui/components/section-header';
import { createStyles, radius, spacing } from '@/ui/theme';
import { buildArchiveItems, type ArchiveItem } from './archive-items';
import { Envelope } from './envelope';
import { selectNextLetterText } from './next-letter-text';

/** The default anchors the viewport to a row, which would put a new letter above the top edge. */
const NO_SCROLL_ANCHOR = { disabled: true };

function NextLetterNote(): ReactElement {
  const styles = useStyles();
  const mood = useMood();
  const text = useAppState(selectNextLetterText);
  return (
    <View style={styles.note}>
      <PetFace size={40} mood={mood} />
      <AppText variant="caption" color="primary" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

function MonthHeading({ date }: { date: LocalDate }): ReactElement {
  const locale = useAppState((state) => state.locale);
  return <SectionHeader title={formatDate(date, 'month', locale)} />;
}

function renderItem({ item }: { item: ArchiveItem }): ReactElement {
  if (item.type === 'month') return <MonthHeading date={item.date} />;
  return <Envelope letter={item.letter} />;
}

export function LetterList({ letters }: { letters: WeeklyLetter[] }): ReactElement {
  const items = useMemo(() => buildArchiveItems(letters), [letters]);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={NextLetterNote}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  noteText: { flex: 1 },
}));
