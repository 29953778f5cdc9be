import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { countOpenTasksByList } from '@/core/domain/list-edits';
import type { TaskList } from '@/core/domain/task-list';
import { useAppState } from '@/core/store/store-context';
import { Card } from '@/ui/components/card';
import { MAX_FONT_SCALE, sizes, spacing } from '@/ui/theme';
import { SortableListRow } from './sortable-list-row';
import { useListDrag } from './use-list-drag';

interface SortableListsProps {
  /** In display order. */
  lists: TaskList[];
  /** When it changes, the view scrolls to its end, where a new list is. */
  addedListId: string | undefined;
  onOpen: (list: TaskList) => void;
  /** Returns whether the list moved. */
  onMove: (listId: string, targetIndex: number) => boolean;
  /** Shown under the rows. */
  children: ReactNode;
}

export function SortableLists(props: SortableListsProps): ReactElement {
  const { lists, addedListId, onOpen, onMove, children } = props;
  const tasks = useAppState((state) => state.data.tasks);
  const openCounts = useMemo(() => countOpenTasksByList(tasks), [tasks]);
  const listIds = useMemo(() => lists.map((list) => list.id), [lists]);
  const { fontScale } = useWindowDimensions();
  const rowHeight = sizes.row * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { scrollRef, ...listDrag } = useListDrag({
    listIds,
    rowHeight,
    viewportHeight,
    contentHeight,
    onMove,
  });

  useEffect(() => {
    if (addedListId) scrollRef.current?.scrollToEnd();
  }, [addedListId, scrollRef]);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      contentContainerStyle={styles.content}
    >
      <Card style={{ height: lists.length * rowHeight }}>
        {lists.map((list, index) => (
          <SortableListRow
            key={list.id}
            list={list}
            openCount={openCounts.get(list.id) ?? 0}
            index={index}
            rowCount={lists.length}
            rowHeight={rowHeight}
            listDrag={listDrag}
            onOpen={() => onOpen(list)}
            onMove={(targetIndex) => onMove(list.id, targetIndex)}
          />
        ))}
      </Card>
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screen,
    gap: spacing.sm,
  },
});
