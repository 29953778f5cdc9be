import { useRecyclingState } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/ui/components/icon';
import { playHaptic } from '@/ui/motion';
import { createStyles, spacing } from '@/ui/theme';

const ACTIVATION_DISTANCE = 14;
/** Releasing beyond this distance runs the action. */
const ACTION_DISTANCE = 84;
/** Less than half of the narrowest row, so that only one action's background is uncovered. */
const MAX_DISTANCE = 140;
const RETURN_DURATION_MS = 180;

interface SwipeRowProps {
  /** The swipe state is reset when this changes, because the list recycles rows. */
  rowKey: string;
  /** Runs after a swipe to the right. Omit it to disable that direction. */
  onComplete?: () => void;
  /** Runs after a swipe to the left. Omit it to disable that direction. */
  onDelete?: () => void;
  children: (isSwiping: boolean) => ReactNode;
}

/**
 * A row that acts on release and never stays open. Unlike `ReanimatedSwipeable`, it has one animated
 * value, and mounts the action backgrounds only during a swipe.
 */
export function SwipeRow({ rowKey, onComplete, onDelete, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [rowKey]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => offset.set(0), [offset, rowKey]);

  const gesture = useMemo(() => {
    const minOffset = onDelete ? -MAX_DISTANCE : 0;
    const maxOffset = onComplete ? MAX_DISTANCE : 0;
    return Gesture.Pan()
      .enabled(Boolean(onComplete ?? onDelete))
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(setIsSwiping, true))
      .onUpdate(({ translationX }) => {
        const wasArmed = Math.abs(offset.get()) >= ACTION_DISTANCE;
        offset.set(clamp(translationX, minOffset, maxOffset));
        const isArmed = Math.abs(offset.get()) >= ACTION_DISTANCE;
        if (isArmed !== wasArmed) scheduleOnRN(playHaptic, 'selection');
      })
      .onEnd((_event, isReleased) => {
        const action = offset.get() > 0 ? onComplete : onDelete;
        if (action && isReleased && Math.abs(offset.get()) >= ACTION_DISTANCE) scheduleOnRN(action);
        offset.set(
          withTiming(0, { duration: RETURN_DURATION_MS }, (isFinished) => {
            if (isFinished) scheduleOnRN(setIsSwiping, false);
          }),
        );
      });
  }, [offset, onComplete, onDelete, setIsSwiping]);

  return (
    <>
      {isSwiping ? (
        <View style={styles.backgrounds}>
          <View style={[styles.background, styles.complete]}>
            <Icon icon={Check} size={24} color="onPrimary" strokeWidth={2.5} />
          </View>
          <View style={[styles.background, styles.delete]}>
            <Icon icon={Trash2} size={22} color="onDestructive" />
          </View>
        </View>
      ) : null}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, animatedStyle]}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  backgrounds: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  background: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  complete: { alignItems: 'flex-start', backgroundColor: colors.primary },
  delete: { alignItems: 'flex-end', backgroundColor: colors.destructive },
}));
