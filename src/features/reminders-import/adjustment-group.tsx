import BellOff from 'lucide-react-native/icons/bell-off';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Inbox from 'lucide-react-native/icons/inbox';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '@/core/domain/format';
import { MAX_LIST_COUNT, MAX_LIST_NAME_LENGTH } from '@/core/domain/list-edits';
import type { AdjustmentKind, ImportResult } from '@/core/domain/reminders/import-reminders';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/core/domain/task';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { sizes, spacing } from '@/ui/theme';

const INITIAL_NAME_COUNT = 3;
const NAME_PAGE_SIZE = 50;

type Heading = Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>;

function createTruncationHeading(title: string, maxLength: number): Heading {
  return { icon: Scissors, title, subtitle: `Kept to ${formatCount(maxLength, 'character')}.` };
}

const HEADINGS: Record<AdjustmentKind, Heading> = {
  repeatDropped: {
    icon: Repeat,
    title: 'Repeat not kept',
    subtitle: 'Added as a one-time task.',
  },
  alertDropped: {
    icon: BellOff,
    title: 'Alert not kept',
    subtitle: 'Tasks can only remind you when due.',
  },
  titleTruncated: createTruncationHeading('Title shortened', MAX_TITLE_LENGTH),
  notesTruncated: createTruncationHeading('Notes shortened', MAX_NOTES_LENGTH),
  listNameTruncated: createTruncationHeading('List name shortened', MAX_LIST_NAME_LENGTH),
  listLimitReached: {
    icon: Inbox,
    title: 'Added to Inbox',
    subtitle: `There’s room for ${MAX_LIST_COUNT} lists.`,
  },
};

function AdjustmentRow({ kind, names }: { kind: AdjustmentKind; names: string[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  const nextCount = Math.min(names.length - visibleCount, NAME_PAGE_SIZE);
  return (
    <>
      <ListRow {...HEADINGS[kind]} tone="accent" value={formatNumber(names.length)} />
      <View style={styles.names}>
        {names.slice(0, visibleCount).map((name, index) => (
          <AppText key={index} variant="caption" numberOfLines={2}>
            {`“${name}”`}
          </AppText>
        ))}
        {nextCount > 0 ? (
          <Button
            isCompact
            variant="secondary"
            style={styles.moreButton}
            label={`Show ${nextCount} more`}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        ) : null}
      </View>
    </>
  );
}

/** Names everything that the import shortened or did not keep. */
export function AdjustmentGroup({ result }: { result: ImportResult }): ReactElement | null {
  const { adjustments, blankCount } = result;
  if (adjustments.length === 0 && blankCount === 0) return null;
  const kinds = [...new Set(adjustments.map(({ kind }) => kind))];
  return (
    <RowGroup title="What didn’t fit" footer="The originals are still in Reminders, unchanged.">
      {kinds.map((kind) => (
        <AdjustmentRow
          key={kind}
          kind={kind}
          names={adjustments.filter((item) => item.kind === kind).map(({ name }) => name)}
        />
      ))}
      {blankCount > 0 ? (
        <ListRow
          icon={CircleDashed}
          tone="accent"
          title="Blank reminders left out"
          subtitle="No title and no notes."
          value={formatNumber(blankCount)}
        />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Aligned with the text of the row above.
  names: {
    marginTop: -spacing.xxs,
    paddingLeft: spacing.md + sizes.iconTile + spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    gap: spacing.xxs,
  },
  moreButton: { alignSelf: 'flex-start' },
});
