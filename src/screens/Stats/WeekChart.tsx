import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import type {DayStats} from '../../lib/stats/weekStats';
import {formatUsedMinutes} from '../../lib/usage/usage';
import {COMPACT_FONT_SCALE} from '../../styles/tokens';
import {BarPlot, MAX_BAR_HEIGHT, PLOT_HEIGHT} from './BarPlot';
import {useFormatUsedTime} from './useFormatUsedTime';

const MIN_BAR_HEIGHT = 3;
/** Keeps a week of a few seconds from filling the chart. */
const MIN_SCALE_SECONDS = 10 * 60;

interface WeekChartProps {
  /** The last one is today. */
  days: readonly DayStats[];
  selectedDay: DayStats | undefined;
  /** Receives null when the selected day is pressed again. */
  onSelect(dayKey: string | null): void;
}

export function WeekChart({
  days,
  selectedDay,
  onSelect,
}: WeekChartProps): ReactNode {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatter();
  const formatUsedTime = useFormatUsedTime();
  const today = days.at(-1);
  const scaleSeconds = Math.max(
    MIN_SCALE_SECONDS,
    ...days.map(day => day.secondsUsed),
  );
  const bars = days.map(day => ({
    day,
    height: Math.max(
      MIN_BAR_HEIGHT,
      (day.secondsUsed / scaleSeconds) * MAX_BAR_HEIGHT,
    ),
    isHighlighted: day === (selectedDay ?? today),
  }));

  function getDayName(day: DayStats, width: 'short' | 'long'): string {
    return day === today
      ? t('common.today')
      : formatWeekday(day.startsAt.getDay(), width);
  }

  return (
    <View role="radiogroup" aria-label={t('stats.chart')} style={styles.chart}>
      <BarPlot bars={bars} />
      {bars.map(({day, height, isHighlighted}) => (
        <Touchable
          key={day.dayKey}
          role="radio"
          aria-checked={day === selectedDay}
          aria-label={t('common.labelledValue', {
            label: getDayName(day, 'long'),
            value: formatUsedTime(day.secondsUsed),
          })}
          onPress={() => onSelect(day === selectedDay ? null : day.dayKey)}
          style={styles.column}>
          <View style={[styles.aboveBar, {paddingBottom: height + 3}]}>
            <ChartLabel isHighlighted={isHighlighted}>
              {formatUsedMinutes(day.secondsUsed)}
            </ChartLabel>
          </View>
          <ChartLabel isHighlighted={isHighlighted}>
            {getDayName(day, 'short')}
          </ChartLabel>
        </Touchable>
      ))}
    </View>
  );
}

function ChartLabel({
  isHighlighted,
  children,
}: {
  isHighlighted: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Text
      variant="chip"
      color={isHighlighted ? 'onSurface' : 'onSurfaceVariant'}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The negative margin widens the touch targets into the card's padding.
  chart: {flexDirection: 'row', marginHorizontal: -10},
  column: {flex: 1, gap: 8},
  aboveBar: {height: PLOT_HEIGHT, justifyContent: 'flex-end'},
});
