import fc from 'fast-check';
import {routineArbitrary} from '../../../test/routineArbitrary';
import {describeInTimeZones} from '../../../test/timeZones';
import {findRoutinesEnd, findRoutinesStart, isRoutineActive} from './schedule';

const MINUTE_MS = 60_000;
const PARAMETERS = {seed: 20270111, numRuns: 200};

/** The 2027 offset changes of New York, Lord Howe and Santiago. */
const TRANSITIONS = [
  '2027-03-14T07:00Z',
  '2027-11-07T06:00Z',
  '2027-04-03T15:00Z',
  '2027-10-02T15:30Z',
  '2027-04-04T03:00Z',
  '2027-09-05T04:00Z',
];

const nowArbitrary = fc
  .tuple(
    fc.constantFrom(...TRANSITIONS),
    fc.oneof(
      fc.integer({min: -7_200, max: 3_600}),
      fc.integer({min: -604_800, max: 0}),
    ),
  )
  .map(
    ([transition, offsetSeconds]) =>
      new Date(Date.parse(transition) + offsetSeconds * 1000),
  );

const routinesArbitrary = fc.array(routineArbitrary, {
  minLength: 1,
  maxLength: 5,
});

function isActiveByReference({enabled, weekdays, startTime, endTime}, date) {
  const time = [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  const startedToday = weekdays.includes(date.getDay()) && time >= startTime;
  const startedYesterday = weekdays.includes((date.getDay() + 6) % 7);
  if (startTime < endTime) {
    return enabled && startedToday && time < endTime;
  }
  return enabled && (startedToday || (startedYesterday && time < endTime));
}

/** Checks `now`, and then every full minute of 15 days. */
function findByReference(routines, now, expectedActive) {
  let date = now;
  for (let index = 0; index < 15 * 24 * 60; index++) {
    const isActive = routines.some(routine =>
      isActiveByReference(routine, date),
    );
    if (isActive === expectedActive) {
      return date;
    }
    date = new Date((Math.floor(date.getTime() / MINUTE_MS) + 1) * MINUTE_MS);
  }
  return null;
}

describeInTimeZones(() => {
  test('a routine is active exactly when the reference says so', () => {
    fc.assert(
      fc.property(routineArbitrary, nowArbitrary, (routine, now) => {
        expect(isRoutineActive(routine, now)).toBe(
          isActiveByReference(routine, now),
        );
      }),
      PARAMETERS,
    );
  });

  test('merged routines end at the first inactive minute', () => {
    fc.assert(
      fc.property(routinesArbitrary, nowArbitrary, (routines, now) => {
        expect(findRoutinesEnd(routines, now)).toEqual(
          findByReference(routines, now, false),
        );
      }),
      PARAMETERS,
    );
  });

  test('the next routine starts at the first active minute', () => {
    fc.assert(
      fc.property(routinesArbitrary, nowArbitrary, (routines, now) => {
        expect(findRoutinesStart(routines, now)).toEqual(
          findByReference(routines, now, true),
        );
      }),
      PARAMETERS,
    );
  });
});
