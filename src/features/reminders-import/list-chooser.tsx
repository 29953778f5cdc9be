import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import { useMood } from '@/core/store/use-mood';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { RowGroup } from '@/ui/components/row-group';
import { ScrollContent } from '@/ui/components/scroll-content';
import { SectionHeader } from '@/ui/components/section-header';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { FadeIn, playHaptic } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { ReminderListRow } from './reminder-list-row';

const PET_SIZE = 88;

interface ListChooserProps {
  lists: ReminderList[];
  selectedIds: string[];
  onSelectionChange: (selectedIds: string[]) => void;
  onImport: (lists: ReminderList[]) => void;
}

export function ListChooser(props: ListChooserProps): ReactElement {
  const { lists, selectedIds, onSelectionChange, onImport } = props;
  const styles = useStyles();
  const mood = useMood();
  const availableLists = lists.filter((list) => list.reminderCount > 0);
  const selectedLists = availableLists.filter((list) => selectedIds.includes(list.id));
  const reminderCount = selectedLists.reduce((sum, list) => sum + list.reminderCount, 0);
  const isAllSelected = selectedLists.length === availableLists.length;
  const hasReminders = availableLists.length > 0;
  const title = hasReminders ? 'Which lists should come?' : 'Your lists are all done';
  useAnnouncement(title);

  function toggleList(id: string): void {
    playHaptic('selection');
    onSelectionChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  const importButton = (
    <Button
      label={reminderCount > 0 ? `Import ${formatCount(reminderCount, 'reminder')}` : 'Import'}
      isDisabled={reminderCount === 0}
      onPress={() => onImport(selectedLists)}
    />
  );
  return (
    <ScrollContent footer={importButton}>
      <FadeIn style={styles.banner}>
        <Pet mood={mood} size={PET_SIZE} />
        <View style={styles.bannerText}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Only unfinished reminders are copied, and never twice.
          </AppText>
        </View>
      </FadeIn>
      <FadeIn style={styles.lists}>
        <SectionHeader title="Your lists">
          {hasReminders ? (
            <Button
              isCompact
              variant="secondary"
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => onSelectionChange(isAllSelected ? [] : lists.map(({ id }) => id))}
            />
          ) : null}
        </SectionHeader>
        <RowGroup footer="Each goes into the list with the same name, or a new one. Tags, flags and images stay in Reminders.">
          {lists.map((list) => (
            <ReminderListRow
              key={list.id}
              list={list}
              isChecked={selectedLists.includes(list)}
              onToggle={() => toggleList(list.id)}
            />
          ))}
        </RowGroup>
      </FadeIn>
    </ScrollContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
  },
  bannerText: { flex: 1, gap: 2 },
  lists: { gap: spacing.xs },
}));
