import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, useMemo, type ReactElement, type RefObject } from 'react';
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

/** An element is the only item of its type, so its view is never recycled for another. */
function getItemType(item: TaskItem): string {
  return item.type === 'element' ? item.key : item.type;
}

interface TaskItemListProps extends Pick<FlashListProps<TaskItem>, 'onScroll' | 'onEndReached'> {
  listRef: RefObject<FlashListRef<TaskItem> | null>;
  items: TaskItem[];
  /** It stays mounted at any scroll offset, so text fields belong here. */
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
  // With `ListHeaderComponent`, FlashList mounts a full screen of rows below the header, and mounts
  // the wrong rows after the header's height changes off screen.
  const data = useMemo<TaskItem[]>(
    () => [{ type: 'element', key: 'header', element: header }, ...items],
    [header, items],
  );
  useScrollToTop(listRef);
  return (
    <FlashList
      {...props}
      ref={listRef}
      data={data}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListFooterComponent={items.length === 0 ? emptyState : undefined}
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
