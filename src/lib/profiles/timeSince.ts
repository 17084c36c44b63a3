import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

export interface TimeSince {
  unit: 'now' | 'minutes' | 'hours' | 'yesterday' | 'days';
  count: number;
}

/** A `date` in the future, as after a clock change, counts as now. Hermes lacks Intl.RelativeTimeFormat. */
export function getTimeSince(date: Date, now: Date): TimeSince {
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount < 1) {
    return {unit: 'now', count: 0};
  }
  if (minuteCount < 60) {
    return {unit: 'minutes', count: minuteCount};
  }
  if (dayCount === 0) {
    return {unit: 'hours', count: Math.floor(minuteCount / 60)};
  }
  return {unit: dayCount === 1 ? 'yesterday' : 'days', count: dayCount};
}
