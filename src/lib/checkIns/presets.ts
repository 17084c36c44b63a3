import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {setWallTime} from '../time/wallTime';

const FIXED_PRESETS = [
  {name: 'thisMorning', dayOffset: 0, wallTime: '09:00'},
  {name: 'thisAfternoon', dayOffset: 0, wallTime: '14:00'},
  {name: 'thisEvening', dayOffset: 0, wallTime: '19:00'},
  {name: 'tomorrowMorning', dayOffset: 1, wallTime: '09:00'},
  {name: 'tomorrowAfternoon', dayOffset: 1, wallTime: '14:00'},
  {name: 'tomorrowEvening', dayOffset: 1, wallTime: '19:00'},
] as const;
const FIXED_PRESET_COUNT = 3;
const MIN_PRESET_GAP_MINUTES = 30;
const ROUNDING_STEP_MS = 5 * 60_000;

export interface CheckInPreset {
  name: 'inAnHour' | (typeof FIXED_PRESETS)[number]['name'];
  at: Date;
}

/** One hour after `now`, rounded to 5 minutes. */
export function getDefaultCheckInTime(now: Date): Date {
  // Rounds the instant: a wall time is ambiguous in the hour that daylight saving repeats.
  const timeMs = addHours(now, 1).getTime();
  return new Date(Math.round(timeMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

/** Returns "In an hour" and the next three times of day after it. */
export function listCheckInPresets(now: Date): CheckInPreset[] {
  const inAnHour = getDefaultCheckInTime(now);
  const earliestFixedTime = addMinutes(inAnHour, MIN_PRESET_GAP_MINUTES);
  const fixedPresets = FIXED_PRESETS.map(({name, dayOffset, wallTime}) => ({
    name,
    at: setWallTime(addDays(now, dayOffset), wallTime),
  }))
    .filter(({at}) => at >= earliestFixedTime)
    .slice(0, FIXED_PRESET_COUNT);
  return [{name: 'inAnHour', at: inAnHour}, ...fixedPresets];
}
