import type {ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {useAnimatedProgress} from '../../hooks/useAnimatedProgress';
import {useTheme} from '../../styles/theme';

export const MAX_BAR_HEIGHT = 124;
/** Leaves room for a label above the tallest bar. */
export const PLOT_HEIGHT = MAX_BAR_HEIGHT + 26;

const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 8;

interface BarPlotProps {
  bars: readonly {height: number; isHighlighted: boolean}[];
}

/** Draws `bars` in equal columns, behind the other children of its parent. */
export function BarPlot({bars}: BarPlotProps): ReactNode {
  const {colors} = useTheme();
  const scaleY = useAnimatedProgress(1);
  const columnPercent = 100 / bars.length;
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {[0, 0.5, 1].map(ratio => {
          const y = PLOT_HEIGHT - ratio * MAX_BAR_HEIGHT - 0.5;
          return (
            <Line
              key={ratio}
              x1={0}
              x2="100%"
              y1={y}
              y2={y}
              stroke={colors.outlineVariant}
              strokeDasharray={ratio > 0 ? [3, 4] : undefined}
            />
          );
        })}
      </Svg>
      <Animated.View style={[styles.plot, {transform: [{scaleY}]}]}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(({height, isHighlighted}, index) => (
            <Rect
              key={index}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={PLOT_HEIGHT - height}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              height={height}
              rx={Math.min(BAR_RADIUS, height / 2)}
              fill={isHighlighted ? colors.primary : colors.chartBar}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    transformOrigin: 'bottom',
  },
});
