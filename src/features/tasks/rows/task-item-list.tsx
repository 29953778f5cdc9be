import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, type ReactElement, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';
import { useTabBarClearance } from '@/ui/navigation/tab-bar-metrics';
import { KeyboardScrollView } from './keyboard-scroll-view';
import { ListHeading } from './list-heading';
import { RowFrame } from './row-frame';
import type { TaskItem } from './task-items';
import { TaskRow } from './task-row';

/** Room at the end of the list for the toast, or for the floating button. */
const END_CLEARANCE = 68;
/** Two rows are mounted beyond each edge. A sort or a search renders every mounted row. */
const DRAW_DISTANCE = 120;
/** The default anchors the viewport to a row, which makes it jump when that row moves. */
const NO_SCROLL_ANCHOR = { disabled: true };

function TaskItemContent({ item }: { item: TaskItem }): ReactElement {
  switch (item.type) {
    case 'row':
      return (
        <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
          <TaskRow
            rowKey={item.key}
            task={item.task}
            completion={item.entry?.completion}
            isLatest={item.entry?.isLatest}
            isDateShown={item.isDateShown}
          />
        </RowFrame>
      );
    case 'heading':
      return <ListHeading title={item.title} detail={item.detail} control={item.control} />;
    case 'element':
      return item.element;
  }
}

/** Items are rebuilt on each change, so they are compared by their fields. */
export const TaskItemView = memo(TaskItemContent, (previous, next) =>
  shallow(previous.item, next.item),
);

function renderItem({ item }: ListRenderItemInfo<TaskItem>): ReactElement {
  return <TaskItemView item={item} />;
}

function getItemKey(item: TaskItem): string {
  return item.key;
}

function getItemType(item: TaskItem): string {
  return item.type;
}

interface TaskItemListProps extends Pick<FlashListProps<TaskItem>, 'onScroll' | 'onEndReached'> {
  listRef: RefObject<FlashListRef<TaskItem> | null>;
  items: TaskItem[];
  /** It is never recycled, so text fields belong here. */
  header: ReactElement;
  emptyState?: ReactElement;
}

/** The scrolling body of Home and Tasks. */
export function TaskItemList({
  listRef,
  items,
  header,
  emptyState,
  ...props
}: TaskItemListProps): ReactElement {
  const paddingBottom = useTabBarClearance() + END_CLEARANCE;
  useScrollToTop(listRef);
  return (
    <FlashList
      {...props}
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
