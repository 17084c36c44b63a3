import {subDays} from 'date-fns/subDays';
import fc from 'fast-check';
import {
  buildBackupData,
  buildBackupText,
  FULL_BACKUP_DATA,
} from '../../../test/backupData';
import {
  buildCheckIn,
  buildCustomRule,
  buildDraft,
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
  buildUsageDay,
  NOW,
  TODAY,
} from '../../../test/builders';
import {PLATFORM_IDS} from '../../types/identifiers';
import {createRange} from '../arrays';
import {evaluateNavigation} from '../blocking/evaluateNavigation';
import {createNavigationPolicy} from '../blocking/navigationPolicy';
import {bundledConfig as config} from '../config/bundledConfig';
import {COLLECTIONS} from '../store/collections';
import {serializeCollections} from '../store/storageFormat';
import {getDayKey} from '../time/dayKey';
import {getUsageDay} from '../usage/usage';
import {BackupError} from './backupError';
import {SECTION_NAMES} from './backupFormat';
import {mergeBackup} from './mergeBackup';
import {parseBackup, readBackupFile} from './parseBackup';

const VALID_TEXT = buildBackupText(FULL_BACKUP_DATA);

/** Replaces the JSON value that serialization visits at `targetIndex`. */
function replaceValue(targetIndex, replacement) {
  let index = -1;
  return JSON.stringify(JSON.parse(VALID_TEXT), (_key, value) => {
    index += 1;
    return index === targetIndex ? replacement : value;
  });
}

function spliceText(startIndex, deleteCount, insertedText) {
  return (
    VALID_TEXT.slice(0, startIndex) +
    insertedText +
    VALID_TEXT.slice(startIndex + deleteCount)
  );
}

const corruptedTexts = fc.oneof(
  fc
    .tuple(
      fc.integer({min: 1, max: 110}),
      fc.oneof(
        fc.jsonValue(),
        fc.string(),
        fc.integer(),
        fc.constant(undefined),
      ),
    )
    .map(args => replaceValue(...args)),
  fc
    .tuple(fc.nat(VALID_TEXT.length), fc.nat(8), fc.string({maxLength: 3}))
    .map(args => spliceText(...args)),
);

/** Returns the data on the phone afterwards. Any error but a BackupError fails the test. */
function attemptImport(text) {
  try {
    return mergeBackup(
      FULL_BACKUP_DATA,
      parseBackup(text, config).data,
      config,
      NOW,
    );
  } catch (error) {
    if (error instanceof BackupError) {
      return FULL_BACKUP_DATA;
    }
    throw error;
  }
}

function assertAfterEachImport(assertData) {
  fc.assert(
    fc.property(corruptedTexts, text => assertData(attemptImport(text))),
    {seed: 1, numRuns: 1000, unbiased: true},
  );
}

describe('a corrupted backup', () => {
  test('stores nothing that the next launch would set aside', () => {
    assertAfterEachImport(data => {
      const damagedNames = SECTION_NAMES.filter(
        name => COLLECTIONS[name].parseData(data[name]).isDamaged,
      );

      expect(damagedNames).toEqual([]);
    });
  });

  test('never unblocks short videos', () => {
    assertAfterEachImport(({customRules}) => {
      const policy = createNavigationPolicy({
        config,
        platformId: 'youtube',
        purpose: 'search',
        customRules,
      });

      expect(
        evaluateNavigation('https://m.youtube.com/shorts/7101', policy).action,
      ).toBe('block');
    });
  });

  test('never lowers today’s usage', () => {
    assertAfterEachImport(({usage}) => {
      const {secondsUsed} = getUsageDay(usage, {
        date: TODAY,
        targetId: 'youtube',
      });

      expect(secondsUsed).toBeGreaterThanOrEqual(300);
    });
  });
});

/** Every count and text is at its limit, in 4-byte characters, with 20 protected apps used daily. */
function buildLargestData() {
  const createIds = count =>
    createRange(1, count).map(index => String(index).padStart(36, '0'));
  const createText = length => '🏺'.repeat(length);
  const packageNames = createRange(1, 20).map(
    index => `com.example.android.application${index}`,
  );
  const targetIds = [...PLATFORM_IDS, ...packageNames];
  const dates = createRange(0, 399).map(offset =>
    getDayKey(subDays(NOW, 399 - offset)),
  );
  return {
    platforms: PLATFORM_IDS.map((id, order) => buildPlatform({id, order})),
    protectedApps: packageNames.map(packageName =>
      buildProtectedApp({packageName}),
    ),
    routines: createIds(50).map(id =>
      buildRoutine({
        id,
        name: createText(40),
        platformIds: [...PLATFORM_IDS],
        protectedAppIds: packageNames,
      }),
    ),
    customRules: createIds(200).map(id =>
      buildCustomRule({
        id,
        kind: 'cssSelector',
        pattern: `[id="${id}${createText(457)}"]`,
      }),
    ),
    pins: PLATFORM_IDS.flatMap(platformId =>
      createIds(50).map(id => ({platformId, handle: id.padStart(100, '가')})),
    ),
    drafts: createIds(200).map(id => buildDraft({id, text: createText(2200)})),
    checkIns: createIds(200).map(id =>
      buildCheckIn({id, draftId: id, note: createText(200)}),
    ),
    usage: dates.flatMap(date =>
      targetIds.map(targetId =>
        buildUsageDay({
          date,
          targetId,
          secondsUsed: 14_400,
          blockedCount: 999,
          interceptCount: 999,
        }),
      ),
    ),
  };
}

test('an export of the largest permitted data imports again', async () => {
  const data = buildLargestData();
  const text = buildBackupText(data);
  const file = {sizeBytes: Buffer.byteLength(text), readText: async () => text};

  const backup = await readBackupFile(file, config);

  expect(mergeBackup(buildBackupData(), backup.data, config, NOW)).toEqual(
    data,
  );
});

test('each collection of the largest permitted data fits the 2 MB that Android can read', () => {
  const texts = Object.values(serializeCollections(buildLargestData()));

  const maxBytes = Math.max(...texts.map(text => Buffer.byteLength(text)));

  expect(maxBytes).toBeLessThan(2_000_000);
});
