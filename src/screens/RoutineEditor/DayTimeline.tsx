import type {ReactNode} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {
  getDailyWindow,
  MINUTES_PER_DAY,
  type RoutineTimes,
  type TimeWindow,
} from '../../lib/routines/windows';
import {useTheme} from '../../styles/theme';
import {RADIUS} from '../../styles/tokens';

const AXIS_HOURS = [6, 12, 18];

/** Decorative: marks the hours of the day that the routine covers. */
export function DayTimeline({times}: {times: RoutineTimes}): ReactNode {
  const {colors} = useTheme();
  const {formatHour} = useFormatter();
  const {start, end} = getDailyWindow(times);
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
        <Segment start={start} end={Math.min(end, MINUTES_PER_DAY)} />
        {end > MINUTES_PER_DAY && (
          <Segment start={0} end={end - MINUTES_PER_DAY} />
        )}
      </View>
      <View style={styles.axis}>
        {AXIS_HOURS.map(hour => (
          <Text
            key={hour}
            variant="chip"
            color="onSurfaceVariant"
            align="center"
            allowFontScaling={false}
            style={styles.hour}>
            {formatHour(hour)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Segment({start, end}: TimeWindow): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        {
          left: toPercentOfDay(start),
          width: toPercentOfDay(end - start),
          backgroundColor: colors.routine,
        },
      ]}
    />
  );
}

function toPercentOfDay(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

const styles = StyleSheet.create({
  timeline: {gap: 6},
  track: {height: 12, borderRadius: RADIUS.pill, overflow: 'hidden'},
  segment: {position: 'absolute', top: 0, bottom: 0},
  // Each label is a quarter of the day wide, and centered on its hour.
  axis: {flexDirection: 'row', justifyContent: 'center'},
  hour: {width: '25%'},
});
