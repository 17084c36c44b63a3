import {buildProtectedApp, NOW} from '../../../test/builders';
import {getGraceDeadlineMs} from './gracePeriod';

const parseTime = time => new Date(`2027-01-11T${time}`);

function getDeadlineMs(graceUntil, routineStart) {
  return getGraceDeadlineMs(
    buildProtectedApp({graceUntil: parseTime(graceUntil).toISOString()}),
    {nextRoutineStartAt: routineStart ? parseTime(routineStart) : null},
    NOW,
  );
}

test('keeps a deadline that comes before the next routine', () => {
  expect(getDeadlineMs('10:05', '11:00')).toBe(parseTime('10:05').getTime());
});

test('ends at the start of a routine', () => {
  expect(getDeadlineMs('10:05', '10:02')).toBe(parseTime('10:02').getTime());
});

test('is over during a routine', () => {
  expect(getDeadlineMs('10:05', '10:00')).toBe(0);
});

test('is over at its deadline', () => {
  expect(getDeadlineMs('10:00')).toBe(0);
});

test('is over when the clock was set back', () => {
  expect(getDeadlineMs('12:00')).toBe(0);
});
