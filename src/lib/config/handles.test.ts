import {getPlatformConfig} from './appConfig';
import {bundledConfig} from './bundledConfig';
import {buildCreatorUrl, formatHandle, parseHandle} from './handles';

function parseOn(platformId, text) {
  return parseHandle(text, getPlatformConfig(bundledConfig, platformId));
}

test.each([
  'mira.pottery',
  '@mira.pottery',
  '  @Mira.Pottery\n',
  '＠mira.pottery',
  '\u202a@mira.pottery\u202c',
  'instagram.com/mira.pottery',
  'See my profile: https://instagram.com/mira.pottery',
  'https://www.instagram.com/Mira.Pottery/?igsh=aB1',
  'https://www.instagram.com/mira.pottery/reels/',
])('%j gives the same Instagram handle', text => {
  expect(parseOn('instagram', text)).toEqual({handle: 'mira.pottery'});
});

test.each(bundledConfig.platforms)(
  'reads back the creator URL of $id',
  platform => {
    expect(parseHandle(buildCreatorUrl(platform, 'mira_1'), platform)).toEqual({
      handle: 'mira_1',
    });
  },
);

test.each([
  ['youtube', 'https://youtube.com/@%EB%8F%84%EC%98%88?si=a', '도예'],
  [
    'youtube',
    'youtube.com/channel/UCaB1cD2eF3gH4iJ5kL6mN7o/videos',
    'channel/UCaB1cD2eF3gH4iJ5kL6mN7o',
  ],
  ['reddit', 'u/Mira', 'mira'],
  ['reddit', '/r/Pottery/', 'r/pottery'],
  ['reddit', 'https://old.reddit.com/r/pottery/top', 'r/pottery'],
  ['facebook', 'https://www.facebook.com/profile.php?id=1001', '1001'],
  ['naver', 'https://blog.naver.com/PostList.naver?blogId=Mira', 'mira'],
  ['snapchat', 'snapchat.com/add/mira', 'mira'],
  [
    'linkedin',
    'https://de.linkedin.com/company/mira-pottery/',
    'company/mira-pottery',
  ],
])('reads the %s link %s', (platformId, text, handle) => {
  expect(parseOn(platformId, text)).toEqual({handle});
});

test.each([
  ['instagram', ' @ ', 'empty'],
  ['instagram', 'a'.repeat(101), 'tooLong'],
  ['instagram', 'mira pottery', 'invalidCharacters'],
  ['instagram', '?variant=home', 'invalidCharacters'],
  ['instagram', '..', 'invalidCharacters'],
  ['instagram', 'Reels', 'reserved'],
  ['x', '@home', 'reserved'],
  ['reddit', 'r/popular', 'reserved'],
  ['instagram', 'https://www.instagram.com/p/Bq1/', 'notProfileLink'],
  ['instagram', 'https://x.com/mira', 'notProfileLink'],
  ['youtube', 'https://youtu.be/zY9', 'notProfileLink'],
  ['pinterest', 'https://pin.it/aB1', 'notProfileLink'],
  ['facebook', 'https://m.facebook.com/story.php?id=1', 'notProfileLink'],
])('refuses the %s input %j as %s', (platformId, text, error) => {
  expect(parseOn(platformId, text)).toEqual({error});
});

test.each([
  ['mira', '@mira'],
  ['r/pottery', 'r/pottery'],
])('formats %s as %s', (handle, expected) => {
  expect(formatHandle(handle)).toBe(expected);
});
