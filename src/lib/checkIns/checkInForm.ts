import {parseISO} from 'date-fns/parseISO';
import {checkInSchema, type CheckIn} from '../../types/checkIn';
import type {Draft} from '../../types/draft';
import type {Repeat} from '../../types/identifiers';
import {getDayKey} from '../time/dayKey';
import {getWallTime, setWallTime} from '../time/wallTime';
import {getCurrentOccurrence, listOccurrenceTimes} from './occurrences';
import {getDefaultCheckInTime} from './presets';

export interface CheckInForm {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
  repeat: Repeat;
  note: string;
  draftId: string | null;
}

export type CheckInFormError = 'timeNotInFuture' | 'noteTooLong';

export interface CheckInFormResult {
  checkIn: CheckIn | null;
  errors: CheckInFormError[];
}

type Schedule = Pick<CheckIn, 'at' | 'repeat' | 'done' | 'doneThrough'>;

export function createCheckInForm(
  {date, note}: {date?: string; note?: string},
  now: Date,
): CheckInForm {
  const at = getDefaultCheckInTime(now);
  const defaultDate = getDayKey(at);
  return {
    date: date && date > defaultDate ? date : defaultDate,
    time: getWallTime(at),
    repeat: 'none',
    note: note ?? '',
    draftId: null,
  };
}

export function toCheckInForm(checkIn: CheckIn, now: Date): CheckInForm {
  return {
    date: getDayKey(getCurrentOccurrence(checkIn, now).at),
    time: getWallTime(new Date(checkIn.at)),
    repeat: checkIn.repeat,
    note: checkIn.note ?? '',
    draftId: checkIn.draftId,
  };
}

export function hasSameSchedule(
  first: CheckInForm,
  second: CheckInForm,
): boolean {
  return (
    first.date === second.date &&
    first.time === second.time &&
    first.repeat === second.repeat
  );
}

/** Starts at the next occurrence. Returns null when there is none. */
function parseSchedule(
  {date, time, repeat}: CheckInForm,
  now: Date,
): Schedule | null {
  const at = setWallTime(parseISO(date), time);
  const schedule = {at: at.toISOString(), repeat, done: false};
  const [nextTime] = listOccurrenceTimes(schedule, now, 1);
  if (!nextTime) {
    return null;
  }
  // A start that daylight saving shifted would shift every repeat after it.
  return getWallTime(nextTime) === time
    ? {...schedule, at: nextTime.toISOString()}
    : schedule;
}

interface FormContext {
  id: string;
  /** Undefined for a new check-in. */
  original?: CheckIn;
  /** A link to any other draft is dropped. */
  drafts: readonly Draft[];
  now: Date;
}

/** An unchanged schedule is kept as it is, so the note of an overdue check-in stays editable. */
export function parseCheckInForm(
  form: CheckInForm,
  {id, original, drafts, now}: FormContext,
): CheckInFormResult {
  const schedule =
    original && hasSameSchedule(form, toCheckInForm(original, now))
      ? original
      : parseSchedule(form, now);
  const note = checkInSchema.shape.note.safeParse(form.note.trim() || null);
  const draftId = drafts.find(draft => draft.id === form.draftId)?.id ?? null;

  const errors: CheckInFormError[] = [];
  if (!schedule) {
    errors.push('timeNotInFuture');
  }
  if (!note.success) {
    errors.push('noteTooLong');
  }
  const checkIn =
    schedule && note.success
      ? {...schedule, id, note: note.data, draftId}
      : null;
  return {checkIn, errors};
}
