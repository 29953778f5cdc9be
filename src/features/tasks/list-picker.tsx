import Check from 'lucide-react-native/icons/check';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sortLists } from '@/core/domain/task-list';
import { Chip } from '@/ui/components/chip';
import { spacing } from '@/ui/theme';
import { useRowsState } from './rows/rows-context';

export type TaskFilter = { kind: 'all' | 'completed' } | { kind: 'list'; listId: string };

export const ALL_TASKS: TaskFilter = { kind: 'all' };

interface ListPickerProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export const ListPicker = memo(function ListPicker({
  filter,
  onChange,
}: ListPickerProps): ReactElement {
  const lists = useRowsState((state) => state.lists);
  const scrollRef = useRef<ScrollView>(null);

  // These two can also be selected from outside the picker, while their chip is off screen.
  useEffect(() => {
    if (filter.kind === 'all') scrollRef.current?.scrollTo({ x: 0 });
    if (filter.kind === 'completed') scrollRef.current?.scrollToEnd();
  }, [filter.kind]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label="List"
      horizontal
      showsHorizontalScrollIndicator={false}
      // iOS ignores a tap on the status bar when two scroll views respond to it.
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" isSelected={filter.kind === 'all'} onPress={() => onChange(ALL_TASKS)} />
      {sortLists(lists).map((list) => (
        <Chip
          key={list.id}
          label={list.name}
          dotColor={list.colorHex}
          isSelected={filter.kind === 'list' && filter.listId === list.id}
          onPress={() => onChange({ kind: 'list', listId: list.id })}
        />
      ))}
      <Chip
        label="Completed"
        icon={Check}
        isSelected={filter.kind === 'completed'}
        onPress={() => onChange({ kind: 'completed' })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, gap: spacing.xs },
});
