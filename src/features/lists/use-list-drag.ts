import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '@/ui/motion';

/** A dragged row within this distance of the viewport's top or bottom scrolls the list. */
const AUTO_SCROLL_MARGIN = 32;
const AUTO_SCROLL_POINTS_PER_MS = 0.6;
/** Below the 10 points at which the iOS scroll view takes the touch. */
const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far sideways is left to the swipe-back gesture. */
const FAILURE_DISTANCE = 12;

interface Drag {
  listId: string;
  startIndex: number;
  startScrollOffset: number;
  translationY: number;
  isReleased: boolean;
}

interface ListDragOptions {
  listIds: string[];
  rowHeight: number;
  viewportHeight: number;
  contentHeight: number;
  onMove: (listId: string, targetIndex: number) => void;
}

export interface ListDrag {
  scrollRef: AnimatedRef<ScrollView>;
  drag: SharedValue<Drag | undefined>;
  /** The dragged row's distance from the top of the first row. */
  dragTop: DerivedValue<number>;
  /** The list IDs in the order that a drop would give. Undefined when no row is dragged. */
  previewIds: DerivedValue<string[] | undefined>;
  createGesture: (listId: string, index: number) => PanGesture;
}

/** Drag to reorder for rows of equal height at the top of a scroll view. It runs on the UI thread. */
export function useListDrag(options: ListDragOptions): ListDrag {
  const { listIds, rowHeight, viewportHeight, contentHeight, onMove } = options;
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const autoScrollOffset = useSharedValue(0);
  const drag = useSharedValue<Drag | undefined>(undefined);
  const [dropCount, setDropCount] = useState(0);
  const maxTop = (listIds.length - 1) * rowHeight;

  const dragTop = useDerivedValue(() => {
    const current = drag.get();
    if (!current) return 0;
    const distance = current.translationY + scrollOffset.get() - current.startScrollOffset;
    return Math.min(Math.max(current.startIndex * rowHeight + distance, 0), maxTop);
  });
  const draggedId = useDerivedValue(() => drag.get()?.listId);
  const targetIndex = useDerivedValue(() => Math.round(dragTop.get() / rowHeight));
  const previewIds = useDerivedValue(() => {
    const listId = draggedId.get();
    if (listId === undefined) return undefined;
    const ids = listIds.filter((id) => id !== listId);
    ids.splice(targetIndex.get(), 0, listId);
    return ids;
  });

  const scrollDirection = useDerivedValue(() => {
    const current = drag.get();
    if (!current || current.isReleased) return 0;
    const top = current.startIndex * rowHeight - current.startScrollOffset + current.translationY;
    if (current.translationY < 0) return top < AUTO_SCROLL_MARGIN ? -1 : 0;
    return top + rowHeight > viewportHeight - AUTO_SCROLL_MARGIN ? 1 : 0;
  });

  useAnimatedReaction(
    () => scrollDirection.get(),
    (direction, previousDirection) => {
      if (direction === previousDirection) return;
      cancelAnimation(autoScrollOffset);
      if (direction === 0) return;
      const endOffset = direction === 1 ? Math.max(contentHeight - viewportHeight, 0) : 0;
      autoScrollOffset.set(scrollOffset.get());
      autoScrollOffset.set(
        withTiming(endOffset, {
          duration: Math.abs(endOffset - scrollOffset.get()) / AUTO_SCROLL_POINTS_PER_MS,
          easing: Easing.linear,
          // Under Reduce Motion the default would jump to the end of the list.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
  );
  useAnimatedReaction(
    () => (scrollDirection.get() === 0 ? undefined : autoScrollOffset.get()),
    (offset, previousOffset) => {
      // The first value is left over from the previous drag.
      if (offset !== undefined && previousOffset !== undefined) {
        scrollTo(scrollRef, 0, offset, false);
      }
    },
  );

  // The preview order stays until the rows have rendered with the saved order.
  useEffect(() => drag.set(undefined), [drag, dropCount]);

  function dropList(listId: string, index: number | undefined): void {
    if (index !== undefined) onMove(listId, index);
    setDropCount((count) => count + 1);
  }

  function createGesture(listId: string, startIndex: number): PanGesture {
    return Gesture.Pan()
      .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetX([-FAILURE_DISTANCE, FAILURE_DISTANCE])
      .onStart(() => {
        if (drag.get()) return;
        const startScrollOffset = scrollOffset.get();
        drag.set({ listId, startIndex, startScrollOffset, translationY: 0, isReleased: false });
        scheduleOnRN(playHaptic, 'longPress');
      })
      .onUpdate(({ translationY }) => {
        const current = drag.get();
        if (current?.listId === listId) drag.set({ ...current, translationY });
      })
      .onEnd((_event, isCompleted) => {
        const current = drag.get();
        if (current?.listId !== listId) return;
        drag.set({ ...current, isReleased: true });
        scheduleOnRN(dropList, listId, isCompleted ? targetIndex.get() : undefined);
      });
  }

  return { scrollRef, drag, dragTop, previewIds, createGesture };
}
