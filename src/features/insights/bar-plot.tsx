import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

/** The height of a bar that reaches the top of the axis. */
export const BAR_AREA_HEIGHT = 108;
/** Room above the tallest bar for its mark. */
export const TOP_INSET = 14;
const BASELINE = TOP_INSET + BAR_AREA_HEIGHT;
/** Vertical grid lines continue below the baseline, toward their labels. */
const PLOT_HEIGHT = BASELINE + 6;
const MIN_BAR_HEIGHT = 3;
const MARK_RADIUS = 3;
/** The share of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.64;

export interface Bar {
  label: string;
  count: number;
  isHighlighted: boolean;
}

interface BarPlotProps {
  bars: Bar[];
  /** The values of the grid lines, highest first. */
  ticks: [number, ...number[]];
  /** The number of equal ranges of bars that start with a vertical grid line. */
  rangeCount: number;
  cornerRadius: number;
  selectedIndex: number | undefined;
}

/** Horizontal positions are percentages, so the first frame needs no measured width. */
export function BarPlot(props: BarPlotProps): ReactElement {
  const { bars, ticks, rangeCount, cornerRadius, selectedIndex } = props;
  const { colors } = useTheme();
  const toPercent = (columnCount: number) => `${(columnCount / bars.length) * 100}%`;
  const toHeight = (count: number) => (count / ticks[0]) * BAR_AREA_HEIGHT;
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {selectedIndex === undefined ? null : (
        <Rect
          x={toPercent(selectedIndex)}
          width={toPercent(1)}
          height={BASELINE}
          rx={cornerRadius}
          fill={colors.accentContainer}
        />
      )}
      {ticks.map((tick) => (
        <Line
          key={tick}
          x2="100%"
          y1={BASELINE - toHeight(tick) + 0.5}
          y2={BASELINE - toHeight(tick) + 0.5}
          stroke={colors.separator}
          strokeDasharray={tick === 0 ? undefined : [2, 4]}
        />
      ))}
      {Array.from({ length: rangeCount }, (_, index) => (
        <Rect
          key={index}
          x={toPercent((index * bars.length) / rangeCount)}
          y={TOP_INSET}
          width={1}
          height={PLOT_HEIGHT}
          fill={colors.separator}
        />
      ))}
      {bars.map(({ label, count, isHighlighted }, index) => {
        const height = Math.max(toHeight(count), MIN_BAR_HEIGHT);
        const fill = isHighlighted ? colors.primary : colors.chartFill;
        return (
          <Fragment key={label}>
            <Rect
              x={toPercent(index + (1 - BAR_WIDTH_RATIO) / 2)}
              y={BASELINE - height}
              width={toPercent(BAR_WIDTH_RATIO)}
              height={height}
              rx={Math.min(cornerRadius, height / 2)}
              fill={count > 0 ? fill : colors.separator}
            />
            {isHighlighted ? (
              <Circle
                cx={toPercent(index + 0.5)}
                cy={BASELINE - height - TOP_INSET / 2}
                r={MARK_RADIUS}
                fill={colors.highlight}
              />
            ) : null}
          </Fragment>
        );
      })}
    </Svg>
  );
}
