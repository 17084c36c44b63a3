import {buildRoutine} from '../../../test/builders';
import {describeInTimeZone, describeInTimeZones} from '../../../test/timeZones';
import {
  findActiveRoutine,
  findRoutinesEnd,
  findRoutinesStart,
  isRoutineActive,
} from './schedule';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

// 11 January 2027 is a Monday. A date string without an offset is local time.
describeInTimeZones(() => {
  test.each([
    ['2027-01-11T08:59:59', false],
    ['2027-01-11T09:00:00', true],
    ['2027-01-11T11:59:59', true],
    ['2027-01-11T12:00:00', false],
    ['2027-01-12T10:00:00', false],
  ])('Monday 09:00 to 12:00 is active at %s: %s', (time, expected) => {
    const routine = buildRoutine({
      weekdays: [1],
      startTime: '09:00',
      endTime: '12:00',
    });

    expect(isRoutineActive(routine, new Date(time))).toBe(expected);
  });

  test.each([
    ['Saturday', '2027-01-16T01:00', true],
    ['Friday', '2027-01-15T01:00', false],
  ])('Friday 22:00 to 06:00 is active on %s, %s: %s', (_, time, expected) => {
    const routine = buildRoutine({
      weekdays: [5],
      startTime: '22:00',
      endTime: '06:00',
    });

    expect(isRoutineActive(routine, new Date(time))).toBe(expected);
  });

  test('carries a Saturday night into Sunday', () => {
    const routine = buildRoutine({
      weekdays: [6],
      startTime: '22:00',
      endTime: '06:00',
    });

    expect(isRoutineActive(routine, new Date('2027-01-17T05:59'))).toBe(true);
  });

  test('ignores a disabled routine', () => {
    const routine = buildRoutine({enabled: false});

    expect(isRoutineActive(routine, new Date('2027-01-11T10:00'))).toBe(false);
  });

  test('prefers an active sleep routine to an active focus routine', () => {
    const routines = [
      buildRoutine({kind: 'focus'}),
      buildRoutine({kind: 'sleep'}),
    ];

    expect(
      findActiveRoutine(routines, new Date('2027-01-11T10:00'))?.kind,
    ).toBe('sleep');
  });

  test.each([
    ['merges an overlapping routine', '11:00', '2027-01-11T14:00'],
    ['merges an adjacent routine', '12:00', '2027-01-11T14:00'],
    ['opens in a one-minute gap', '12:01', '2027-01-11T12:00'],
  ])('%s', (_, startTime, expected) => {
    const routines = [
      buildRoutine({endTime: '12:00'}),
      buildRoutine({startTime, endTime: '14:00'}),
    ];

    expect(findRoutinesEnd(routines, new Date('2027-01-11T10:00:30'))).toEqual(
      new Date(expected),
    );
  });

  test('finds no end when routines cover the whole week', () => {
    const routines = [
      buildRoutine({weekdays: EVERY_DAY, startTime: '06:00', endTime: '22:00'}),
      buildRoutine({weekdays: EVERY_DAY, startTime: '22:00', endTime: '06:00'}),
    ];

    expect(findRoutinesEnd(routines, new Date('2027-03-10T10:00'))).toBeNull();
  });

  test('finds a start in the next week', () => {
    const routines = [buildRoutine({weekdays: [1], startTime: '09:00'})];

    expect(findRoutinesStart(routines, new Date('2027-01-11T13:00'))).toEqual(
      new Date('2027-01-18T09:00'),
    );
  });

  test('finds no start when every routine is disabled', () => {
    const routines = [buildRoutine({enabled: false})];

    expect(
      findRoutinesStart(routines, new Date('2027-01-11T08:00')),
    ).toBeNull();
  });
});

describeInTimeZone('America/New_York', () => {
  test('ends a routine when the clock jumps past its end time', () => {
    const routines = [
      buildRoutine({weekdays: [6], startTime: '22:00', endTime: '02:30'}),
    ];

    expect(
      findRoutinesEnd(routines, new Date('2027-03-13T23:00-05:00')),
    ).toEqual(new Date('2027-03-14T03:00-04:00'));
  });

  test('skips an occurrence inside the missing hour', () => {
    const routines = [
      buildRoutine({weekdays: [0], startTime: '02:10', endTime: '02:50'}),
    ];

    expect(
      findRoutinesStart(routines, new Date('2027-03-07T03:00-05:00')),
    ).toEqual(new Date('2027-03-21T02:10-04:00'));
  });

  test('ends a routine in the second pass of the repeated hour', () => {
    const routines = [
      buildRoutine({weekdays: [6], startTime: '22:00', endTime: '01:30'}),
    ];

    expect(
      findRoutinesEnd(routines, new Date('2027-11-07T01:10-05:00')),
    ).toEqual(new Date('2027-11-07T01:30-05:00'));
  });
});
