import {NOW} from '../../../test/builders';
import {
  getExtensionSeconds,
  getGraceSeconds,
  getSessionDurationSeconds,
} from './durations';

const READY = {
  status: 'ready',
  remainingSeconds: 1800,
  nextRoutineStartAt: null,
};

describe('a session planned for 15 minutes', () => {
  test.each([
    ['runs as planned', 'timedBrowse', 1800, 900],
    ['is capped at the remaining time', 'timedBrowse', 60, 60],
    ['is capped below 2 minutes while time remains', 'search', 30, 30],
    ['gets 2 minutes at the limit', 'search', 0, 120],
    ['gets no time to browse at the limit', 'timedBrowse', 0, 0],
  ])('%s', (_, purpose, remainingSeconds, expected) => {
    expect(
      getSessionDurationSeconds({purpose, plannedMin: 15, remainingSeconds}),
    ).toBe(expected);
  });
});

describe('Extend', () => {
  test.each([
    ['adds 5 minutes', {}, 300],
    ['is capped at the remaining time', {remainingSeconds: 90}, 90],
    [
      'is unavailable at the limit',
      {status: 'limitReached', remainingSeconds: 0},
      0,
    ],
    ['is unavailable during a routine', {status: 'routineActive'}, 0],
  ])('%s', (_, overrides, expected) => {
    expect(getExtensionSeconds({...READY, ...overrides}, false)).toBe(expected);
  });

  test('is available only once', () => {
    expect(getExtensionSeconds(READY, true)).toBe(0);
  });
});

describe('Continue', () => {
  test.each([
    ['grants 5 minutes', {}, 300],
    ['is capped at the remaining time', {remainingSeconds: 90}, 90],
    [
      'ends when the next routine starts',
      {nextRoutineStartAt: new Date('2027-01-11T10:02')},
      120,
    ],
    [
      'is unavailable at the limit',
      {status: 'limitReached', remainingSeconds: 0},
      0,
    ],
    ['is unavailable during a routine', {status: 'routineActive'}, 0],
  ])('%s', (_, overrides, expected) => {
    expect(getGraceSeconds({...READY, ...overrides}, NOW)).toBe(expected);
  });
});
