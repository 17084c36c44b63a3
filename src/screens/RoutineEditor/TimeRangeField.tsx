import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {TimePickerSheet} from '../../components/TimePickerSheet';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {endsNextDay, type RoutineTimes} from '../../lib/routines/windows';
import {MIN_TOUCH_SIZE} from '../../styles/tokens';
import {DayTimeline} from './DayTimeline';

interface TimeRangeFieldProps {
  times: RoutineTimes;
  onChange(times: RoutineTimes): void;
}

export function TimeRangeField({
  times,
  onChange,
}: TimeRangeFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.times}>
        <TimeButton
          label={t('routines.from')}
          wallTime={times.startTime}
          onChange={startTime => onChange({startTime, endTime: times.endTime})}
        />
        <Icon icon={faArrowRight} color="onSurfaceVariant" />
        <TimeButton
          label={t(
            endsNextDay(times) ? 'routines.untilNextDay' : 'routines.until',
          )}
          wallTime={times.endTime}
          align="right"
          onChange={endTime => onChange({startTime: times.startTime, endTime})}
        />
      </View>
      <DayTimeline times={times} />
    </Card>
  );
}

interface TimeButtonProps {
  label: string;
  wallTime: string;
  align?: 'right';
  onChange(wallTime: string): void;
}

function TimeButton({
  label,
  wallTime,
  align,
  onChange,
}: TimeButtonProps): ReactNode {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value = useFormatter().formatWallTime(wallTime);
  const hasDayPeriod = value.length > wallTime.length;
  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', {label, value})}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}>
        <Text variant="caption" color="onSurfaceVariant" align={align}>
          {label}
        </Text>
        <Text
          variant={hasDayPeriod ? 'heading' : 'title'}
          align={align}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {value}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TimePickerSheet
          title={label}
          value={wallTime}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  times: {flexDirection: 'row', alignItems: 'center', gap: 4},
  button: {flex: 1, minHeight: MIN_TOUCH_SIZE},
});
