import {parseISO} from 'date-fns/parseISO';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarProps, DateData} from 'react-native-calendars';
import {useFormatter} from '../hooks/useFormatter';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CalendarDayProps extends Pick<CalendarProps, 'marking' | 'onPress'> {
  date?: DateData;
}

/** A day of MonthCalendar. Days before today are `inactive`, but stay selectable. */
export function CalendarDay({
  date,
  marking = {},
  onPress,
}: CalendarDayProps): ReactNode {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatter();
  const {colors} = useTheme();
  if (!date) {
    return null;
  }
  const {inactive, marked, selected = false, today} = marking;
  const label = formatLongDate(parseISO(date.dateString));
  const unselectedColor = inactive ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={marked ? t('plan.calendar.plannedDay', {date: label}) : label}
      onPress={() => onPress?.(date)}
      style={styles.day}>
      <View
        style={[
          styles.circle,
          today && {backgroundColor: colors.primaryContainer},
          selected && {backgroundColor: colors.primary},
        ]}>
        <Text
          variant={inactive ? 'body' : 'label'}
          color={selected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.number}>
          {date.day}
        </Text>
      </View>
      <View style={[styles.dot, marked && {backgroundColor: colors.accent}]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: MIN_TOUCH_SIZE,
    paddingBottom: 2,
  },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  number: {fontSize: 15},
  dot: {width: 5, height: 5, borderRadius: RADIUS.pill},
});
