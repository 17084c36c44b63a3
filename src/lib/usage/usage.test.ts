import {buildSession, buildUsageDay, NOW, TODAY} from '../../../test/builders';
import {applyCheckpoint, pruneUsage} from './usage';

function buildCheckpoint(id, secondsUsed) {
  return {
    session: buildSession({id}),
    days: [{date: TODAY, secondsUsed, blockedCount: 0}],
  };
}

test('adds a checkpoint to the usage of its day', () => {
  const usage = applyCheckpoint(
    [buildUsageDay({secondsUsed: 60})],
    buildCheckpoint('first', 30),
  );

  expect(usage).toMatchObject([{date: TODAY, secondsUsed: 90}]);
});

test('applies the same checkpoint once', () => {
  const checkpoint = buildCheckpoint('first', 30);

  const usage = applyCheckpoint(applyCheckpoint([], checkpoint), checkpoint);

  expect(usage).toMatchObject([{secondsUsed: 30}]);
});

test('applies the checkpoint of the next session', () => {
  const usage = applyCheckpoint([], buildCheckpoint('first', 30));

  expect(applyCheckpoint(usage, buildCheckpoint('second', 15))).toMatchObject([
    {secondsUsed: 45},
  ]);
});

test('keeps 400 days of usage, today included', () => {
  const usage = [
    buildUsageDay({date: '2025-12-07'}),
    buildUsageDay({date: '2025-12-08'}),
  ];

  expect(pruneUsage(usage, NOW)).toMatchObject([{date: '2025-12-08'}]);
});
