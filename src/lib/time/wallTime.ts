import {set} from 'date-fns/set';

interface TimeOfDay {
  hours: number;
  minutes: number;
}

/** `wallTime` is HH:mm. */
export function parseWallTime(wallTime: string): TimeOfDay {
  return {
    hours: Number(wallTime.slice(0, 2)),
    minutes: Number(wallTime.slice(3)),
  };
}

export function toWallTime({hours, minutes}: TimeOfDay): string {
  return [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
}

export function getWallTime(date: Date): string {
  return toWallTime({hours: date.getHours(), minutes: date.getMinutes()});
}

/** Returns the instant at which the local clock shows `wallTime` on `day`. */
export function setWallTime(day: Date, wallTime: string): Date {
  return set(day, {...parseWallTime(wallTime), seconds: 0, milliseconds: 0});
}
