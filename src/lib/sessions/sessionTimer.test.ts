import {describeInTimeZone, describeInTimeZones} from '../../../test/timeZones';
import {
  advanceTimer,
  createTimer,
  formatCountdown,
  pauseTimer,
  resumeTimer,
} from './sessionTimer';

function createReading(start: Date, monotonicMs: number) {
  return {now: new Date(start.getTime() + monotonicMs), monotonicMs};
}

function runTimer(durationSeconds: number, start: Date, intervalMs: number) {
  const timer = resumeTimer(
    createTimer(durationSeconds),
    createReading(start, 0),
  );
  return advanceTimer(timer, createReading(start, intervalMs));
}

describeInTimeZones(() => {
  test('splits one late tick at midnight', () => {
    const {days} = runTimer(600, new Date(2027, 0, 11, 23, 58), 300_000);

    expect(days).toMatchObject([
      {date: '2027-01-11', secondsUsed: 120},
      {date: '2027-01-12', secondsUsed: 180},
    ]);
  });

  test('adds nothing past the duration', () => {
    const {days} = runTimer(60, new Date(2027, 0, 11, 23, 58), 300_000);

    expect(days).toMatchObject([{date: '2027-01-11', secondsUsed: 60}]);
  });
});

describeInTimeZone('America/Santiago', () => {
  test('splits at the start of a day that has no 00:00', () => {
    const {days} = runTimer(600, new Date(2027, 8, 4, 23, 59), 90_000);

    expect(days).toMatchObject([
      {date: '2027-09-04', secondsUsed: 60},
      {date: '2027-09-05', secondsUsed: 30},
    ]);
  });
});

test('carries a fraction of a second across a pause', () => {
  const start = new Date(2027, 0, 11, 10, 0);
  const paused = pauseTimer(runTimer(60, start, 0), createReading(start, 600));
  const resumed = resumeTimer(paused, createReading(start, 9000));

  const {days} = advanceTimer(resumed, createReading(start, 9600));

  expect(days).toMatchObject([{secondsUsed: 1}]);
});

test.each([
  [0, '0:00'],
  [462, '7:42'],
  [3599, '59:59'],
  [3725, '1:02:05'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
