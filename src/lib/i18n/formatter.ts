import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {subMinutes} from 'date-fns/subMinutes';
import {isEqual} from 'date-fns/isEqual';
import {startOfDay} from 'date-fns/startOfDay';
import type {TFunction} from 'i18next';
import {createRange} from '../arrays';
import type {DeviceLocale} from '../services/system';
import {parseWallTime} from '../time/wallTime';

/** Formats dates, times and durations for the app's language and the device's settings. */
export interface Formatter {
  /** The seven weekdays, starting with the device's first. 0 is Sunday. */
  weekdays: number[];
  formatDate(date: Date, options: Intl.DateTimeFormatOptions): string;
  /** "Monday, January 11" */
  formatLongDate(date: Date): string;
  /** "Today", "Tomorrow", "Yesterday" or "Mon, Jan 11" */
  formatDay(date: Date, now: Date): string;
  /** "18:30" or "6:30 PM" */
  formatTime(date: Date): string;
  /** "18:30" today, "midnight", "18:30 tomorrow", and otherwise "18:30 on Mon, Jan 11" */
  formatDateTime(date: Date, now: Date): string;
  /** `wallTime` is HH:mm. */
  formatWallTime(wallTime: string): string;
  /** "18" or "6 PM" */
  formatHour(hour: number): string;
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** "45 min", "2 h" or "1 h 6 min" */
  formatDuration(totalMinutes: number): string;
}

/** Returns a date in a week without a daylight saving change. 7 January 2001 was a Sunday. */
function createReferenceDate(weekday: number, hours = 0, minutes = 0): Date {
  return new Date(2001, 0, 7 + weekday, hours, minutes);
}

export function createFormatter(
  localeTag: string,
  {uses24HourClock, firstWeekday}: DeviceLocale,
  t: TFunction,
): Formatter {
  // Constructing a DateTimeFormat takes milliseconds on Hermes.
  const formatCache = new Map<string, Intl.DateTimeFormat>();
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? {hour: '2-digit', hourCycle: 'h23'}
    : {hour: 'numeric', hourCycle: 'h12'};

  function formatDate(date: Date, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(localeTag, {...options, timeZone: 'UTC'});
    formatCache.set(cacheKey, format);
    // A DateTimeFormat keeps its initial time zone, but the device's zone can change.
    return format.format(subMinutes(date, date.getTimezoneOffset()));
  }

  function formatTime(date: Date): string {
    return formatDate(date, {...hourOptions, minute: '2-digit'});
  }

  function formatDay(date: Date, now: Date): string {
    switch (differenceInCalendarDays(date, now)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(date, {
          weekday: 'short',
          month: 'short',
          day: 'numeric',
        });
    }
  }

  function formatDateTime(date: Date, now: Date): string {
    const time = formatTime(date);
    switch (differenceInCalendarDays(date, now)) {
      case -1:
        return t('common.yesterdayAt', {time});
      case 0:
        return time;
      case 1:
        return isEqual(date, startOfDay(date))
          ? t('common.midnight')
          : t('common.tomorrowAt', {time});
      default:
        return t('common.dayAt', {day: formatDay(date, now), time});
    }
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.minutesShort', {minutes});
    }
    return minutes === 0
      ? t('common.hoursShort', {hours})
      : t('common.hoursAndMinutesShort', {hours, minutes});
  }

  return {
    weekdays: createRange(0, 6).map(offset => (firstWeekday + offset) % 7),
    formatDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatDuration,
    formatLongDate: date =>
      formatDate(date, {weekday: 'long', month: 'long', day: 'numeric'}),
    formatWallTime: wallTime => {
      const {hours, minutes} = parseWallTime(wallTime);
      return formatTime(createReferenceDate(0, hours, minutes));
    },
    formatHour: hour => formatDate(createReferenceDate(0, hour), hourOptions),
    formatWeekday: (weekday, width) =>
      formatDate(createReferenceDate(weekday), {weekday: width}),
  };
}
