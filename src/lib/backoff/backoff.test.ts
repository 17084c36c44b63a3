import {NOW, TODAY} from '../../../test/builders';
import {getBackoffDelaySeconds, incrementBackoffCount} from './backoff';

test.each([
  [0, 0],
  [1, 5],
  [2, 15],
  [3, 30],
  [4, 60],
  [40, 60],
])('after %i uses, delays by %i seconds', (useCount, expectedSeconds) => {
  const counts = {date: TODAY, overLimitSession: useCount, gracePeriod: 0};

  expect(getBackoffDelaySeconds(counts, 'overLimitSession', NOW)).toBe(
    expectedSeconds,
  );
});

test('counts each action separately', () => {
  const counts = {date: TODAY, overLimitSession: 3, gracePeriod: 0};

  expect(getBackoffDelaySeconds(counts, 'gracePeriod', NOW)).toBe(0);
});

test('resets the counts on a new day', () => {
  const counts = {date: '2027-01-10', overLimitSession: 3, gracePeriod: 2};

  expect(incrementBackoffCount(counts, 'gracePeriod', NOW)).toEqual({
    date: TODAY,
    overLimitSession: 0,
    gracePeriod: 1,
  });
});
