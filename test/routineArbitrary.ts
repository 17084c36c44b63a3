import fc from 'fast-check';
import {toWallTime} from '../src/lib/time/wallTime';
import type {PlatformId} from '../src/types/identifiers';
import {ROUTINE_KINDS} from '../src/types/routine';
import {buildRoutine} from './builders';

/** Favors the hours in which clocks change, and half hours, which make routines adjacent. */
const wallTimeArbitrary = fc
  .record({
    hours: fc.oneof(fc.nat(23), fc.constantFrom(23, 0, 1, 2, 3)),
    minutes: fc.oneof(fc.nat(59), fc.constantFrom(0, 30)),
  })
  .map(toWallTime);

export const routineArbitrary = fc
  .record({
    kind: fc.constantFrom(...ROUTINE_KINDS),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    startTime: wallTimeArbitrary,
    endTime: wallTimeArbitrary,
    platformIds: fc.subarray<PlatformId>(['instagram', 'youtube'], {
      minLength: 1,
    }),
    enabled: fc.constantFrom(true, true, true, false),
  })
  .filter(({startTime, endTime}) => startTime !== endTime)
  .map(buildRoutine);
