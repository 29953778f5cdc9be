import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { formatNumber } from '@/core/domain/format';
import type { TaskList } from '@/core/domain/task-list';
import { AppText } from '@/ui/components/app-text';
import { ColorDot } from '@/ui/components/color-dot';
import { Icon } from '@/ui/components/icon';
import { useIsMotionReduced } from '@/ui/motion';
import { createStyles, spacing, useTheme } from '@/ui/theme';
import type { ListDrag } from './use-list-drag';

const SHIFT_DURATION_MS = 160;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', step: -1 },
  { name: 'moveDown', label: 'Move down', step: 1 },
];

interface SortableListRowProps {
  list: TaskList;
  openCount: number;
  index: number;
  rowCount: number;
  rowHeight: number;
  listDrag: Omit<ListDrag, 'scrollRef'>;
  onOpen: () => void;
  /** Returns whether the list moved. */
  onMove: (targetIndex: number) => boolean;
}

export function SortableListRow(props: SortableListRowProps): ReactElement {
  const { list, openCount, index, rowCount, rowHeight, onOpen, onMove } = props;
  const { drag, dragTop, previewIds, createGesture } = props.listDrag;
  const styles = useStyles();
  const { surface, primaryContainer } = useTheme().colors;
  const duration = useIsMotionReduced() ? 0 : SHIFT_DURATION_MS;
  const listId = list.id;
  const countLabel = `${formatNumber(openCount)} open`;
  const actions = MOVE_ACTIONS.filter(({ step }) => index + step >= 0 && index + step < rowCount);

  // Undefined while the row is at rest, so only the dragged row's style runs on each frame.
  const liftedTop = useDerivedValue(() => {
    const current = drag.get();
    return current?.listId === listId && !current.isReleased ? dragTop.get() : undefined;
  });
  const slotTop = useDerivedValue(() => (previewIds.get()?.indexOf(listId) ?? index) * rowHeight);
  const positionStyle = useAnimatedStyle(() => {
    const top = liftedTop.get();
    return {
      zIndex: top === undefined ? 0 : 1,
      backgroundColor: top === undefined ? surface : primaryContainer,
      transform: [{ translateY: top ?? withTiming(slotTop.get(), { duration }) }],
    };
  });

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (!action || !onMove(index + action.step)) return;
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${index + action.step + 1} of ${rowCount}`,
    );
  }

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, positionStyle]}>
      <Pressable
        role="button"
        aria-label={`${list.name}, ${countLabel}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        onPress={onOpen}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <ColorDot color={list.colorHex} size={14} />
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
          {list.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {countLabel}
        </AppText>
      </Pressable>
      {rowCount > 1 ? (
        <GestureDetector gesture={createGesture(listId, index)}>
          <View
            aria-hidden
            collapsable={false}
            testID={`drag-handle-${list.name}`}
            style={styles.handle}
          >
            <Icon icon={GripHorizontal} color="controlBorder" />
          </View>
        </GestureDetector>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  button: {
    flex: 1,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: 0.5 },
  name: { flex: 1 },
  handle: { width: 48, justifyContent: 'center', paddingLeft: spacing.sm },
}));
