import {clock} from './clock';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T10:00:00Z')}));
afterEach(() => jest.useRealTimers());

test('reads the wall clock', () => {
  expect(clock.getNow()).toEqual(new Date('2027-01-11T10:00:00Z'));
});

test('measures elapsed time independently of the wall clock', () => {
  const startMs = clock.getMonotonicMs();

  jest.setSystemTime(new Date('2027-01-11T08:00:00Z'));
  jest.advanceTimersByTime(5000);

  expect(clock.getMonotonicMs() - startMs).toBe(5000);
});
