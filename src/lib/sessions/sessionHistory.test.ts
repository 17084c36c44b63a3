import {subDays} from 'date-fns/subDays';
import {buildSession, NOW, TODAY} from '../../../test/builders';
import {createRange} from '../arrays';
import {appendSession} from './sessionHistory';

const CHECKPOINT = {
  session: buildSession({id: 'new'}),
  days: [
    {date: '2027-01-10', secondsUsed: 120, blockedCount: 1},
    {date: TODAY, secondsUsed: 180, blockedCount: 2},
  ],
};

test('sums the days of the checkpoint', () => {
  expect(appendSession([], CHECKPOINT, NOW)).toMatchObject([
    {secondsUsed: 300, blockedCount: 3},
  ]);
});

test('appends the same checkpoint once', () => {
  const sessions = appendSession([], CHECKPOINT, NOW);

  expect(appendSession(sessions, CHECKPOINT, NOW)).toHaveLength(1);
});

test('drops sessions older than 90 days', () => {
  const sessions = [91, 89].map(days =>
    buildSession({
      id: `${days} days`,
      startedAt: subDays(NOW, days).toISOString(),
    }),
  );

  expect(appendSession(sessions, CHECKPOINT, NOW).map(({id}) => id)).toEqual([
    '89 days',
    'new',
  ]);
});

test('drops the oldest session beyond 3,000', () => {
  const sessions = createRange(1, 3000).map(index =>
    buildSession({id: String(index)}),
  );

  expect(appendSession(sessions, CHECKPOINT, NOW)[0].id).toBe('2');
});
