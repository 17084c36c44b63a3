import {subDays} from 'date-fns/subDays';
import type {Session, SessionCheckpoint} from '../../types/session';
import {sumBy} from '../arrays';

const SESSION_RETENTION_DAYS = 90;
const MAX_SESSION_COUNT = 3000;

/** Appending the same checkpoint again changes nothing. Drops sessions past retention. */
export function appendSession(
  sessions: readonly Session[],
  {session, days}: SessionCheckpoint,
  now: Date,
): Session[] {
  const expiredAt = subDays(now, SESSION_RETENTION_DAYS).toISOString();
  return [
    ...sessions.filter(
      ({id, startedAt}) => id !== session.id && startedAt > expiredAt,
    ),
    {
      ...session,
      secondsUsed: sumBy(days, day => day.secondsUsed),
      blockedCount: sumBy(days, day => day.blockedCount),
    },
  ].slice(-MAX_SESSION_COUNT);
}
