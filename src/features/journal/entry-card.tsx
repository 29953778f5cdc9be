import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatDate, formatRelativeDate } from '@/core/domain/format';
import type { JournalEntry } from '@/core/domain/journal-entry';
import { JOURNAL_MOODS } from '@/core/domain/journal-form';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { Icon } from '@/ui/components/icon';
import { createStyles, radius, spacing } from '@/ui/theme';
import { EntryPhoto } from './entry-photo';
import { MoodEmoji } from './mood-emoji';

const MAX_LINE_COUNT = 6;
const TILE_SIZE = 40;
const CARD_PADDING = 14;

export const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }) {
  const { id, date, text, emoji, photoFileName } = entry;
  const styles = useStyles();
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const dateLabel = formatRelativeDate(date, today, locale);
  const moodLabel = JOURNAL_MOODS.find((mood) => mood.emoji === emoji)?.label;
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label={[dateLabel, moodLabel ?? emoji, text].filter(Boolean).join(', ')}
        accessibilityHint="Opens the entry"
        onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id } })}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={[styles.tile, Boolean(emoji) && styles.moodTile]}>
          {emoji ? <MoodEmoji emoji={emoji} size={22} /> : <Icon icon={Feather} size={18} />}
        </View>
        <View style={styles.text}>
          <View style={styles.topLine}>
            <AppText variant="label" color="primary">
              {dateLabel}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {moodLabel}
            </AppText>
          </View>
          <AppText numberOfLines={MAX_LINE_COUNT}>{text}</AppText>
        </View>
      </Pressable>
      {photoFileName ? (
        <View style={styles.photo}>
          <EntryPhoto
            fileName={photoFileName}
            label={`Photo from ${formatDate(date, 'full', locale)}`}
          />
        </View>
      ) : null}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: 10 },
  summary: { padding: CARD_PADDING, flexDirection: 'row', gap: spacing.sm },
  pressed: { opacity: 0.6 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  moodTile: { backgroundColor: colors.accentContainer },
  text: { flex: 1, gap: 2 },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  photo: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
}));
