import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useFormatter} from '../hooks/useFormatter';
import {getPlannedDayKeys} from '../lib/checkIns/agenda';
import {useCollection} from '../lib/store/StoresContext';
import {getDayKey} from '../lib/time/dayKey';
import {COMPACT_FONT_SCALE, GAP} from '../styles/tokens';
import {CalendarDay} from './CalendarDay';
import {IconButton} from './IconButton';
import {Text} from './Text';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface MonthCalendarProps {
  /** YYYY-MM-DD */
  today: string;
  /** YYYY-MM-DD. Its month is shown first. */
  selectedDay: string;
  onSelect(day: string): void;
}

/** A month with a dot on each day that has a check-in. */
export function MonthCalendar({
  today,
  selectedDay,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, weekdays} = useFormatter();
  const checkIns = useCollection('checkIns');
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDay)));
  const plannedDays = useMemo(
    () => getPlannedDayKeys(checkIns, month, parseISO(today)),
    [checkIns, month, today],
  );

  const days = eachDayOfInterval({start: month, end: endOfMonth(month)});
  const markedDates = Object.fromEntries(
    days.map(getDayKey).map(day => [
      day,
      {
        inactive: day < today,
        marked: plannedDays.includes(day),
        selected: day === selectedDay,
        today: day === today,
      },
    ]),
  );

  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-live="polite"
          variant="rowTitle"
          style={styles.fill}>
          {formatDate(month, {month: 'long', year: 'numeric'})}
        </Text>
        <IconButton
          variant="plain"
          icon={faChevronLeft}
          label={t('plan.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          variant="plain"
          icon={faChevronRight}
          label={t('plan.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {/* Remounted for each month, because Calendar announces its own month changes in English. */}
      <Calendar
        key={getDayKey(month)}
        current={getDayKey(month)}
        firstDay={weekdays[0]}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        onDayPress={({dateString}) => onSelect(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

function WeekdayNames(): ReactNode {
  const {formatWeekday, weekdays} = useFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdays.map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.fill}>
          {formatWeekday(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: GAP},
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row'},
});
