import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import type {Purpose} from '../../types/identifiers';
import type {Session} from '../../types/session';
import type {DayStats} from './weekStats';

export interface SplitEntry<Key extends string> {
  key: Key;
  secondsUsed: number;
}

/** The keys are platform ids, and package names of apps that have no platform. */
export function splitByTarget(days: readonly DayStats[]): SplitEntry<string>[] {
  return sumByKey(
    days.flatMap(day => day.rows),
    row => row.targetId,
  );
}

/** A session that passes midnight counts for the day on which it started. */
export function splitByPurpose(
  days: readonly DayStats[],
  sessions: readonly Session[],
): SplitEntry<Purpose>[] {
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) {
    return [];
  }
  // UTC timestamps sort as text, which avoids parsing each session's date.
  const start = firstDay.startsAt.toISOString();
  const end = startOfDay(addDays(lastDay.startsAt, 1)).toISOString();
  return sumByKey(
    sessions.filter(({startedAt}) => startedAt >= start && startedAt < end),
    session => session.purpose,
  );
}

/** Returns the keys that have time, the largest first. */
function sumByKey<Item extends {secondsUsed: number}, Key extends string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): SplitEntry<Key>[] {
  const secondsByKey = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    secondsByKey.set(key, (secondsByKey.get(key) ?? 0) + item.secondsUsed);
  }
  return Array.from(secondsByKey, ([key, secondsUsed]) => ({key, secondsUsed}))
    .filter(({secondsUsed}) => secondsUsed > 0)
    .sort((first, second) => second.secondsUsed - first.secondsUsed);
}
