import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/core/store/store-context';
import { Pet } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { spacing } from '@/ui/theme';
import { ALL_TASKS, type TaskFilter } from './list-picker';
import { useHasTaskStorageProblem } from './use-has-task-storage-problem';

const PET_SIZE = 140;
const STORAGE_PROBLEM_TEXT = {
  title: 'Some tasks didn’t open',
  message: 'A note on Home says what you can do.',
};

interface TasksEmptyStateProps {
  filter: TaskFilter;
  isSearching: boolean;
  onChangeFilter: (filter: TaskFilter) => void;
}

function describeEmptyState(
  { filter, isSearching }: TasksEmptyStateProps,
  petName: string,
): { title: string; message: string } {
  if (isSearching) {
    return {
      title: 'No matches',
      message: `${petName} checked every title and note here. Try another word.`,
    };
  }
  if (filter.kind === 'completed') {
    return { title: 'Nothing finished yet', message: 'Tasks that you check off gather here.' };
  }
  return {
    title: filter.kind === 'all' ? 'A clear list' : 'Nothing in this list',
    message: `Add a task above. ${petName} loves tiny ones.`,
  };
}

export function TasksEmptyState(props: TasksEmptyStateProps): ReactElement {
  const { filter, isSearching, onChangeFilter } = props;
  const petName = useAppState((state) => state.data.pet.name);
  const hasStorageProblem = useHasTaskStorageProblem();
  const isAll = filter.kind === 'all';
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={
          <Pet mood={isSearching || hasStorageProblem ? 'calm' : 'happy'} size={PET_SIZE} />
        }
        {...(hasStorageProblem ? STORAGE_PROBLEM_TEXT : describeEmptyState(props, petName))}
      >
        {isSearching ? (
          <Button
            variant="secondary"
            isCompact
            label={isAll ? 'Search completed tasks' : 'Search all open tasks'}
            onPress={() => onChangeFilter(isAll ? { kind: 'completed' } : ALL_TASKS)}
          />
        ) : null}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.screen } });
