import {buildPlatform} from '../../../test/builders';
import {enablePlatform, getEnabledPlatforms, movePlatformUp} from './platforms';

test('caps the default session of a new platform at its daily limit', () => {
  const [platform] = enablePlatform([], 'reddit', 5);

  expect(platform.defaultSessionMin).toBe(5);
});

test('keeps the daily limit of a platform that is added again', () => {
  const platforms = [buildPlatform({enabled: false, dailyLimitMin: 10})];

  const [platform] = enablePlatform(platforms, 'youtube', 60);

  expect(platform.dailyLimitMin).toBe(10);
});

test('moves a platform past a disabled one', () => {
  const platforms = [
    buildPlatform({id: 'youtube', order: 0}),
    buildPlatform({id: 'x', order: 1, enabled: false}),
    buildPlatform({id: 'reddit', order: 2}),
  ];

  const moved = movePlatformUp(platforms, 'reddit');

  expect(getEnabledPlatforms(moved).map(({id}) => id)).toEqual([
    'reddit',
    'youtube',
  ]);
});
