import {
  findPlatformByPackage,
  getCapabilities,
  getCapability,
  getUnavailableReason,
} from './appConfig';
import {bundledConfig} from './bundledConfig';

test('lists capabilities in picker order whatever the order in the config', () => {
  const config = {
    ...bundledConfig,
    capabilities: [...bundledConfig.capabilities].reverse(),
  };

  expect(
    getCapabilities(config, 'youtube').map(({purpose}) => purpose),
  ).toEqual([
    'search',
    'timedBrowse',
    'following',
    'messages',
    'notifications',
    'post',
    'profile',
  ]);
});

test.each([
  ['en', 'YouTube has no messages on the web.'],
  ['ko', 'YouTube 웹에는 메시지 기능이 없어요.'],
  ['zh', 'YouTube 网页版没有私信功能。'],
])('gives the unavailable reason in %s', (language, expected) => {
  const capability = getCapability(bundledConfig, 'youtube', 'messages');

  expect(getUnavailableReason(capability, language)).toBe(expected);
});

test('maps a regional Android package to its platform', () => {
  expect(
    findPlatformByPackage(bundledConfig, 'com.ss.android.ugc.trill').id,
  ).toBe('tiktok');
});

test('maps an unknown Android package to no platform', () => {
  expect(findPlatformByPackage(bundledConfig, 'com.example.chess')).toBeNull();
});
