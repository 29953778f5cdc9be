import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

export function StorageSection({ services: { storage } }: SectionProps): ReactElement {
  const { remainingWriteCount, unreadableKeys } = useStore(storage.state);
  const isDiskFull = remainingWriteCount === 0;
  const areTasksUnreadable = unreadableKeys.includes('tasks');
  return (
    <PanelSection title="Storage">
      <Chip
        role="checkbox"
        label="Failing disk"
        isSelected={isDiskFull}
        onPress={() => storage.state.setState({ remainingWriteCount: isDiskFull ? null : 0 })}
      />
      <Chip
        role="checkbox"
        label="Reject reads of tasks"
        isSelected={areTasksUnreadable}
        onPress={() =>
          storage.state.setState({ unreadableKeys: areTasksUnreadable ? [] : ['tasks'] })
        }
      />
      <Chip
        label="Corrupt tasks"
        onPress={() => void storage.setItem('tasks', '[{"id":"a","tit')}
      />
      <Chip label="Lose every key" onPress={() => void storage.clear()} />
    </PanelSection>
  );
}
