import {buildBackupData, FULL_BACKUP_DATA} from '../../../test/backupData';
import {
  buildCheckIn,
  buildCustomRule,
  buildDraft,
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
  buildUsageDay,
  NOW,
} from '../../../test/builders';
import {createRange} from '../arrays';
import {bundledConfig as config} from '../config/bundledConfig';
import {getEnabledPlatforms} from '../platforms/platforms';
import {BackupError} from './backupError';
import {mergeBackup} from './mergeBackup';

function mergeSection(name, localRecords, importedRecords) {
  return mergeBackup(
    buildBackupData({[name]: localRecords}),
    buildBackupData({[name]: importedRecords}),
    config,
    NOW,
  )[name];
}

test.each([
  [
    'restores everything on an empty phone',
    buildBackupData(),
    FULL_BACKUP_DATA,
  ],
  ['deletes nothing for an empty backup', FULL_BACKUP_DATA, buildBackupData()],
  ['changes nothing on a second import', FULL_BACKUP_DATA, FULL_BACKUP_DATA],
])('%s', (_, local, imported) => {
  expect(mergeBackup(local, imported, config, NOW)).toEqual(FULL_BACKUP_DATA);
});

test.each([
  ['platforms', buildPlatform(), buildPlatform({dailyLimitMin: 15})],
  ['routines', buildRoutine(), buildRoutine({endTime: '17:00'})],
  ['customRules', buildCustomRule(), buildCustomRule({pattern: '/playlist'})],
])('takes the imported version in %s', (name, localRecord, importedRecord) => {
  expect(mergeSection(name, [localRecord], [importedRecord])).toEqual([
    importedRecord,
  ]);
});

test('lists the platforms of this phone after the imported ones', () => {
  const platforms = mergeSection(
    'platforms',
    [buildPlatform({id: 'youtube'})],
    [
      buildPlatform({id: 'youtube', enabled: false}),
      buildPlatform({id: 'x', order: 2}),
      buildPlatform({id: 'reddit', order: 1}),
    ],
  );

  expect(getEnabledPlatforms(platforms).map(({id}) => id)).toEqual([
    'reddit',
    'x',
    'youtube',
  ]);
});

test.each([
  ['2027-01-01T00:00:00.000Z', 'Local'],
  ['2027-01-03T00:00:00.000Z', 'Imported'],
])(
  'keeps the newer text when the imported draft is from %s',
  (updatedAt, expectedText) => {
    const drafts = mergeSection(
      'drafts',
      [buildDraft({text: 'Local', updatedAt: '2027-01-02T00:00:00.000Z'})],
      [buildDraft({text: 'Imported', updatedAt})],
    );

    expect(drafts).toMatchObject([{text: expectedText}]);
  },
);

test('keeps an app out of a routine that the user took it out of', () => {
  const data = buildBackupData({
    protectedApps: [buildProtectedApp()],
    routines: [buildRoutine({platformIds: ['instagram'], protectedAppIds: []})],
  });

  const {routines} = mergeBackup(buildBackupData(), data, config, NOW);

  expect(routines).toMatchObject([{protectedAppIds: []}]);
});

test('keeps a check-in done', () => {
  const checkIns = mergeSection(
    'checkIns',
    [buildCheckIn({done: true})],
    [buildCheckIn()],
  );

  expect(checkIns).toMatchObject([{done: true}]);
});

test('unlinks a check-in whose draft is missing', () => {
  const checkIns = mergeSection(
    'checkIns',
    [],
    [buildCheckIn({draftId: 'draft-9'})],
  );

  expect(checkIns).toMatchObject([{draftId: null}]);
});

test('keeps one copy of a rule that has two ids', () => {
  const rules = mergeSection(
    'customRules',
    [buildCustomRule({id: 'local'})],
    [buildCustomRule({id: 'imported'})],
  );

  expect(rules).toMatchObject([{id: 'local'}]);
});

describe('usage', () => {
  test('takes the higher of each count', () => {
    const usage = mergeSection(
      'usage',
      [buildUsageDay({secondsUsed: 1200, blockedCount: 1})],
      [buildUsageDay({secondsUsed: 60, blockedCount: 4})],
    );

    expect(usage).toMatchObject([{secondsUsed: 1200, blockedCount: 4}]);
  });

  test('keeps the marker that stops a checkpoint from counting twice', () => {
    const usage = mergeSection(
      'usage',
      [buildUsageDay({appliedSessionId: 'session-1'})],
      [buildUsageDay()],
    );

    expect(usage).toMatchObject([{appliedSessionId: 'session-1'}]);
  });

  test('ends with the newest day', () => {
    const usage = mergeSection(
      'usage',
      [buildUsageDay()],
      [buildUsageDay({date: '2026-12-24'})],
    );

    expect(usage).toMatchObject([{date: '2026-12-24'}, {date: '2027-01-11'}]);
  });

  test('omits days past the retention period', () => {
    expect(
      mergeSection('usage', [], [buildUsageDay({date: '2020-01-01'})]),
    ).toEqual([]);
  });
});

test('refuses a result with more than 200 drafts', () => {
  const drafts = createRange(1, 203).map(index =>
    buildDraft({id: `draft-${index}`}),
  );

  expect(() =>
    mergeSection('drafts', drafts.slice(0, 100), drafts.slice(100)),
  ).toThrow(
    new BackupError({
      code: 'tooManyAfterMerge',
      section: 'drafts',
      maxCount: 200,
      excessCount: 3,
    }),
  );
});
