import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowsProvider, TaskItemList, type TaskItem } from '@/features/tasks';
import { WelcomeBackSheet } from '@/features/vacation';
import { Screen } from '@/ui/components/screen';
import { HomeTopSection } from './home-top-section';
import { UpNextSection } from './up-next-section';
import { useHomeItems } from './use-home-items';
import { useHomeTasks } from './use-home-tasks';
import { useSmallTaskPicker } from './use-small-task-picker';
import { useTopVisibility } from './use-top-visibility';

function HomeList(): ReactElement {
  const listRef = useRef<FlashListRef<TaskItem>>(null);
  const headerRef = useRef<View>(null);
  const homeTasks = useHomeTasks();
  const items = useHomeItems(homeTasks);
  const picker = useSmallTaskPicker(listRef, headerRef);
  const { isVisible, onLayout, onScroll } = useTopVisibility();
  const header = (
    <View ref={headerRef}>
      <HomeTopSection isVisible={isVisible} onLayout={onLayout} />
      <UpNextSection homeTasks={homeTasks} {...picker} />
    </View>
  );
  return <TaskItemList listRef={listRef} items={items} header={header} onScroll={onScroll} />;
}

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <RowsProvider>
        <HomeList />
      </RowsProvider>
      <WelcomeBackSheet />
    </Screen>
  );
}
