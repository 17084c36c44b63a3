import {subDays} from 'date-fns/subDays';
import type {CheckIn} from '../../types/checkIn';
import type {Repeat} from '../../types/identifiers';
import {getWallTime} from '../time/wallTime';
import {compareByTime, INTERVAL_DAYS, listPendingTimes} from './occurrences';

/** iOS silently drops pending notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;

/** How many one-time reminders replace a repeating one that cannot start yet. */
const DATE_TRIGGER_COUNT = 14;

const ID_SEPARATOR = '@';

export interface Reminder {
  id: string;
  at: Date;
  repeat: Repeat;
  note: string | null;
}

function createReminder(checkIn: CheckIn, at: Date, repeat: Repeat): Reminder {
  const suffix = repeat === 'none' ? at.getTime() : repeat;
  return {
    id: `${checkIn.id}${ID_SEPARATOR}${suffix}`,
    at,
    repeat,
    note: checkIn.note,
  };
}

export function getCheckInId(reminderId: string): string {
  return reminderId.slice(0, reminderId.lastIndexOf(ID_SEPARATOR));
}

/**
 * A repeating trigger takes the wall time of `at` and has no start date. It is
 * wrong when it would also fire one interval earlier, and when daylight saving
 * shifted `at`.
 */
function fitsOneTrigger(checkIn: CheckIn, at: Date, now: Date): boolean {
  return (
    checkIn.repeat === 'none' ||
    (subDays(at, INTERVAL_DAYS[checkIn.repeat]) <= now &&
      getWallTime(at) === getWallTime(new Date(checkIn.at)))
  );
}

function listCheckInReminders(checkIn: CheckIn, now: Date): Reminder[] {
  const [nextTime] = listPendingTimes(checkIn, now, 1);
  if (nextTime && fitsOneTrigger(checkIn, nextTime, now)) {
    return [createReminder(checkIn, nextTime, checkIn.repeat)];
  }
  return listPendingTimes(checkIn, now, DATE_TRIGGER_COUNT).map(at =>
    createReminder(checkIn, at, 'none'),
  );
}

/** Returns the reminders that should be scheduled at `now`, earliest first. */
export function listReminders(
  checkIns: readonly CheckIn[],
  now: Date,
): Reminder[] {
  return checkIns
    .flatMap(checkIn => listCheckInReminders(checkIn, now))
    .sort(compareByTime)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Without exact alarms, Android can still deliver these reminders after their time. */
export function listOverdueReminderIds(
  checkIns: readonly CheckIn[],
  now: Date,
): string[] {
  return checkIns
    .filter(({repeat, done}) => repeat === 'none' && !done)
    .map(checkIn => createReminder(checkIn, new Date(checkIn.at), 'none'))
    .filter(({at}) => at <= now)
    .map(({id}) => id);
}
