import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '@/core/domain/format';
import type { ImportResult } from '@/core/domain/reminders/import-reminders';
import { sortLists } from '@/core/domain/task-list';
import { useAppState } from '@/core/store/store-context';
import type { PetReaction } from '@/features/pet';
import { SceneCard } from '@/features/scene-card';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion';
import { createStyles, spacing } from '@/ui/theme';
import { AdjustmentGroup } from './adjustment-group';
import { IMPORTED_LINES, NOTHING_NEW_LINES } from './import-lines';
import { ListBadge } from './list-badge';

const IMPORTED_HERO = {
  title: 'Your reminders are here',
  subtitle: 'Import again any time to pick up new ones.',
  speechLines: IMPORTED_LINES,
  reaction: { id: 'imported', kind: 'completion', effort: 'medium' } satisfies PetReaction,
};
const NOTHING_NEW_HERO = {
  title: 'Nothing new to import',
  subtitle: 'A reminder is only ever copied once.',
  speechLines: NOTHING_NEW_LINES,
  reaction: { id: 'nothing-new', kind: 'greeting' } satisfies PetReaction,
};

function Count({ count, label }: { count: number; label: string }): ReactElement {
  const styles = useStyles();
  const text = formatNumber(count);
  return (
    <View accessible role="group" aria-label={`${text} ${label}`} style={styles.count}>
      <AppText variant="title" color={count > 0 ? 'primary' : 'textSecondary'}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface ImportSummaryProps {
  result: ImportResult;
  onChooseAgain: () => void;
}

export function ImportSummary({ result, onChooseAgain }: ImportSummaryProps): ReactElement {
  const { importedCount, duplicateCount, countsByListId } = result;
  const styles = useStyles();
  const lists = useAppState((state) => state.data.lists);
  const hasImported = importedCount > 0;
  const hero = hasImported ? IMPORTED_HERO : NOTHING_NEW_HERO;
  const skippedLabel = duplicateCount === 1 ? 'duplicate skipped' : 'duplicates skipped';

  useAnnouncement(`${hero.title}. ${importedCount} imported, ${duplicateCount} ${skippedLabel}.`);
  useEffect(() => {
    if (hasImported) playHaptic('success');
  }, [hasImported]);

  const footer = hasImported ? (
    <Button label="See my tasks" onPress={() => router.dismissTo('/tasks')} />
  ) : (
    <Button label="Choose other lists" onPress={onChooseAgain} />
  );
  return (
    <ScrollContent footer={footer}>
      <SceneCard {...hero}>
        <View style={styles.counts}>
          <Count count={importedCount} label="imported" />
          <View style={styles.divider} />
          <Count count={duplicateCount} label={skippedLabel} />
        </View>
      </SceneCard>
      <AdjustmentGroup result={result} />
      {hasImported ? (
        <RowGroup title="Where they went">
          {sortLists(lists)
            .filter((list) => countsByListId.has(list.id))
            .map((list) => (
              <ListRow
                key={list.id}
                leading={<ListBadge colorHex={list.colorHex} />}
                title={list.name}
                subtitle={formatCount(countsByListId.get(list.id) ?? 0, 'task')}
              />
            ))}
          <ListRow icon={ListPlus} title="Import more lists" onPress={onChooseAgain} />
        </RowGroup>
      ) : null}
    </ScrollContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  counts: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  count: { flex: 1, alignItems: 'center', padding: spacing.sm },
  divider: { width: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
