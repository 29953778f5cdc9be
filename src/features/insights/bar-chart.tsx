import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatCount } from '@/core/domain/format';
import { AppText } from '@/ui/components/app-text';
import { playHaptic } from '@/ui/motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/theme';
import { BAR_AREA_HEIGHT, BarPlot, TOP_INSET, type Bar } from './bar-plot';
import { getBarIndex, getTicks } from './chart-scale';

const ACTIVATION_DISTANCE = 6;
/** Long enough that the start of a scroll selects no bar. */
const HOLD_DURATION_MS = 200;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarChartProps {
  /** The chart in one sentence, for VoiceOver. */
  summary: string;
  bars: Bar[];
  /** One for each bar, or fewer, in which case each marks the start of an equal range of bars. */
  axisLabels: string[];
  cornerRadius: number;
}

function AxisLabel({ text, isCentered }: { text: string; isCentered?: boolean }): ReactElement {
  return (
    <AppText
      variant="micro"
      color="textSecondary"
      isCentered={isCentered}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** A tap, a hold or a horizontal drag shows a bar's value. VoiceOver steps through the bars. */
export function BarChart({ summary, bars, axisLabels, cornerRadius }: BarChartProps): ReactElement {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState<number>();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const ticks = getTicks(Math.max(...bars.map(({ count }) => count)));
  const hasLabelPerBar = axisLabels.length === bars.length;
  const selectedBar = selectedIndex === undefined ? undefined : bars[selectedIndex];
  const valueText =
    selectedBar && `${selectedBar.label}: ${formatCount(selectedBar.count, 'task')}`;

  function selectBarAt({ x }: { x: number }): void {
    if (!plotWidth) return;
    const index = getBarIndex(x, plotWidth, bars.length);
    if (index === selectedIndex) return;
    playHaptic('selection');
    setSelectedIndex(index);
  }

  function selectAdjacentBar({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : bars.length - 1;
    setSelectedIndex(selectedIndex === undefined ? 0 : (selectedIndex + step) % bars.length);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(selectBarAt),
    Gesture.LongPress().runOnJS(true).minDuration(HOLD_DURATION_MS).onStart(selectBarAt),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(selectBarAt),
  );

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuenow={selectedIndex ?? 0}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentBar}
      style={styles.chart}
    >
      <View style={styles.readout}>
        {selectedIndex === undefined ? (
          <AxisLabel text="Tasks finished" />
        ) : (
          <>
            {/* The two spacers move the value toward its bar and keep it inside the card. */}
            <View style={{ flex: selectedIndex }} />
            <View style={styles.value}>
              <AppText
                variant="caption"
                color="onInverseSurface"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {valueText}
              </AppText>
            </View>
            <View style={{ flex: bars.length - selectedIndex }} />
          </>
        )}
      </View>
      <View style={styles.body}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <BarPlot
              bars={bars}
              ticks={ticks}
              rangeCount={hasLabelPerBar ? 0 : axisLabels.length}
              cornerRadius={cornerRadius}
              selectedIndex={selectedIndex}
            />
            <View style={styles.horizontalAxis}>
              {axisLabels.map((label) => (
                <View key={label} style={styles.horizontalLabel}>
                  <AxisLabel text={label} isCentered={hasLabelPerBar} />
                </View>
              ))}
            </View>
          </View>
        </GestureDetector>
        <View style={styles.verticalAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={String(tick)} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: 2 },
  readout: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
  value: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
  body: { flexDirection: 'row', gap: spacing.xs },
  plot: { flex: 1, gap: 2 },
  horizontalAxis: { flexDirection: 'row' },
  horizontalLabel: { flex: 1 },
  // Extends half a label beyond the outer grid lines, which centers each label on its line.
  verticalAxis: {
    height: BAR_AREA_HEIGHT + TOP_INSET,
    marginTop: TOP_INSET / 2,
    minWidth: spacing.sm,
    justifyContent: 'space-between',
  },
}));
