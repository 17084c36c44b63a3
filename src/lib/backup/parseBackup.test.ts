import {buildBackupText, FULL_BACKUP_DATA} from '../../../test/backupData';
import {
  buildCustomRule,
  buildDraft,
  buildPlatform,
  buildProtectedApp,
} from '../../../test/builders';
import {createRange} from '../arrays';
import {bundledConfig} from '../config/bundledConfig';
import {BackupError} from './backupError';
import {parseBackup, readBackupFile} from './parseBackup';

const FULL_TEXT = buildBackupText(FULL_BACKUP_DATA);
const FULL_JSON = JSON.parse(FULL_TEXT);

function reverseKeys(_key, value) {
  const isObject = value?.constructor?.name === 'Object';
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function replaceSection(name, records) {
  return JSON.stringify({
    ...FULL_JSON,
    data: {...FULL_JSON.data, [name]: records},
  });
}

function expectFailure(text, expectedFailure) {
  expect(() => parseBackup(text, bundledConfig)).toThrow(
    new BackupError(expectedFailure),
  );
}

test.each([
  ['no change', FULL_TEXT],
  ['a byte order mark', `\uFEFF${FULL_TEXT}`],
  ['indentation', JSON.stringify(FULL_JSON, null, '\t')],
  [
    'CRLF line ends',
    `${JSON.stringify(FULL_JSON, null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
  ['reversed keys', JSON.stringify(FULL_JSON, reverseKeys)],
])('reads the exported data from a copy with %s', (_, text) => {
  expect(parseBackup(text, bundledConfig).data).toEqual(FULL_BACKUP_DATA);
});

describe('a refused file', () => {
  test.each([
    ['whitespace', ' \n', 'empty'],
    ['plain text', 'Shopping list', 'notBackup'],
    ['other JSON', '{"version": 1}', 'notBackup'],
    ['a truncated backup', FULL_TEXT.slice(0, -20), 'malformed'],
    [
      'a backup without data',
      JSON.stringify({...FULL_JSON, data: null}),
      'malformed',
    ],
    [
      'a version that is not a number',
      JSON.stringify({...FULL_JSON, version: '1'}),
      'malformed',
    ],
    [
      'a later version',
      '{"format": "errand-backup", "version": 2}',
      'newerVersion',
    ],
  ])('with %s names its cause', (_, text, code) => {
    expectFailure(text, {code});
  });

  test('names a missing section', () => {
    expectFailure(replaceSection('routines', undefined), {
      code: 'missingSection',
      section: 'routines',
    });
  });

  test('names an invalid record', () => {
    const platforms = [
      buildPlatform(),
      buildPlatform({id: 'x', dailyLimitMin: 241}),
    ];

    expectFailure(buildBackupText({platforms}), {
      code: 'invalidRecord',
      section: 'platforms',
      recordNumber: 2,
      path: 'platforms[1].dailyLimitMin',
    });
  });

  test('names a repeated id', () => {
    const drafts = [buildDraft(), buildDraft({text: 'Other text'})];

    expectFailure(buildBackupText({drafts}), {
      code: 'duplicateRecord',
      section: 'drafts',
      recordNumber: 2,
    });
  });

  test('names the limit on pins of one platform', () => {
    const pins = createRange(1, 51).map(index => ({
      platformId: 'youtube',
      handle: `potter${index}`,
    }));

    expectFailure(buildBackupText({pins}), {
      code: 'tooManyInFile',
      section: 'pins',
      maxCount: 50,
      excessCount: 1,
    });
  });

  test('is not read when it exceeds 5 MB', async () => {
    const file = {sizeBytes: 5_000_001, readText: jest.fn()};

    await expect(readBackupFile(file, bundledConfig)).rejects.toThrow(
      new BackupError({code: 'tooLarge'}),
    );
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('rules and pins', () => {
  test('are normalized like typed input', () => {
    const text = buildBackupText({
      customRules: [buildCustomRule({pattern: ' youtube.com/Feed/History '})],
      pins: [{platformId: 'youtube', handle: '@Mira'}],
    });

    expect(parseBackup(text, bundledConfig).data).toMatchObject({
      customRules: [{pattern: '/feed/history'}],
      pins: [{handle: 'mira'}],
    });
  });

  test.each([
    ['/results', 'pathPrefix'],
    ['a {} body {display: none}', 'cssSelector'],
  ])('leave out and report the rule %s', (pattern, kind) => {
    const text = buildBackupText({
      customRules: [buildCustomRule({kind, pattern})],
    });

    expect(parseBackup(text, bundledConfig)).toMatchObject({
      data: {customRules: []},
      skippedValues: [pattern],
    });
  });

  test('leave out and report a pin that leads to a feed', () => {
    const text = buildBackupText({
      pins: [{platformId: 'instagram', handle: 'reels'}],
    });

    expect(parseBackup(text, bundledConfig)).toMatchObject({
      data: {pins: []},
      skippedValues: ['reels'],
    });
  });
});

test('ignores a grace period in the file', () => {
  const text = replaceSection('protectedApps', [
    buildProtectedApp({graceUntil: '2099-01-01T00:00:00.000Z'}),
  ]);

  expect(parseBackup(text, bundledConfig).data.protectedApps).toEqual([
    buildProtectedApp({graceUntil: null}),
  ]);
});

test('ignores an entitlement in the file', () => {
  const text = replaceSection('entitlement', {pro: true});

  expect(parseBackup(text, bundledConfig).data).not.toHaveProperty(
    'entitlement',
  );
});
