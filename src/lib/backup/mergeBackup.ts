import type {CustomRule} from '../../types/customRule';
import type {Draft} from '../../types/draft';
import type {Platform} from '../../types/platform';
import type {ProtectedApp} from '../../types/protectedApp';
import type {UsageDay} from '../../types/usage';
import type {AppConfig} from '../config/appConfig';
import {getEnabledPlatforms} from '../platforms/platforms';
import {addAppOfTargetedPlatform} from '../routines/targets';
import {pruneUsage} from '../usage/usage';
import {
  SECTIONS,
  type BackupData,
  type BackupRecords,
  type SectionName,
} from './backupFormat';
import {assertRecordLimits} from './recordLimits';

/**
 * Returns `local` with `imported` merged in. No local record is deleted.
 * Throws a BackupError when the result would exceed a record limit.
 */
export function mergeBackup(
  localData: BackupData,
  importedData: BackupData,
  config: AppConfig,
  now: Date,
): BackupData {
  const local = addNewAppsToRoutines(
    localData,
    importedData.protectedApps,
    config,
  );
  const imported = addNewAppsToRoutines(
    importedData,
    localData.protectedApps,
    config,
  );

  /** `resolveConflict` chooses between two versions of one record. */
  function mergeSection<Name extends SectionName>(
    name: Name,
    resolveConflict: (
      localRecord: BackupRecords[Name],
      importedRecord: BackupRecords[Name],
    ) => BackupRecords[Name],
  ): BackupRecords[Name][] {
    const {getKey} = SECTIONS[name];
    const records = new Map(
      local[name].map(record => [getKey(record), record]),
    );
    for (const record of imported[name]) {
      const localRecord = records.get(getKey(record));
      records.set(
        getKey(record),
        localRecord ? resolveConflict(localRecord, record) : record,
      );
    }
    return [...records.values()];
  }

  const drafts = mergeSection('drafts', chooseNewerDraft);
  const draftIds = new Set<string | null>(drafts.map(({id}) => id));
  const merged: BackupData = {
    platforms: arrangePlatforms(mergeSection('platforms', chooseImported), [
      ...getEnabledPlatforms(imported.platforms),
      ...getEnabledPlatforms(local.platforms),
    ]),
    protectedApps: mergeSection('protectedApps', ({graceUntil}, app) => ({
      ...app,
      graceUntil,
    })),
    routines: mergeSection('routines', chooseImported),
    customRules: removeRepeatedPatterns(
      mergeSection('customRules', chooseImported),
    ),
    pins: mergeSection('pins', chooseLocal),
    drafts,
    checkIns: mergeSection('checkIns', chooseLocal).map(checkIn =>
      draftIds.has(checkIn.draftId) ? checkIn : {...checkIn, draftId: null},
    ),
    usage: pruneUsage(mergeSection('usage', chooseHigherCounts), now).sort(
      compareDates,
    ),
  };
  assertRecordLimits(merged, 'tooManyAfterMerge');
  return merged;
}

/** Each of `apps` that `data` lacks joins the routines that pause its platform, as a newly protected app does. */
function addNewAppsToRoutines(
  data: BackupData,
  apps: readonly ProtectedApp[],
  config: AppConfig,
): BackupData {
  const knownPackages = data.protectedApps.map(app => app.packageName);
  let {routines} = data;
  for (const {packageName} of apps) {
    if (!knownPackages.includes(packageName)) {
      routines = routines.map(routine =>
        addAppOfTargetedPlatform(routine, packageName, config),
      );
    }
  }
  return {...data, routines};
}

function chooseLocal<T>(localRecord: T): T {
  return localRecord;
}

function chooseImported<T>(_localRecord: T, importedRecord: T): T {
  return importedRecord;
}

function chooseNewerDraft(local: Draft, imported: Draft): Draft {
  return Date.parse(imported.updatedAt) > Date.parse(local.updatedAt)
    ? imported
    : local;
}

/** Unlike a sum, the maximum counts nothing twice when one file is imported again. */
function chooseHigherCounts(local: UsageDay, imported: UsageDay): UsageDay {
  return {
    ...local,
    secondsUsed: Math.max(local.secondsUsed, imported.secondsUsed),
    blockedCount: Math.max(local.blockedCount, imported.blockedCount),
    interceptCount: Math.max(local.interceptCount, imported.interceptCount),
  };
}

function compareDates(first: UsageDay, second: UsageDay): number {
  return Date.parse(first.date) - Date.parse(second.date);
}

/** Enables the platforms of `homePlatforms`, numbered in the order of their first appearance. */
function arrangePlatforms(
  platforms: Platform[],
  homePlatforms: Platform[],
): Platform[] {
  const orderedIds = [...new Set(homePlatforms.map(({id}) => id))];
  return platforms.map(platform => {
    const index = orderedIds.indexOf(platform.id);
    return index === -1 ? platform : {...platform, enabled: true, order: index};
  });
}

/** One rule typed on two phones has two ids. The first copy, the local one, stays. */
function removeRepeatedPatterns(rules: CustomRule[]): CustomRule[] {
  const findFirstCopy = ({
    platformId,
    kind,
    pattern,
  }: CustomRule): CustomRule | undefined =>
    rules.find(
      rule =>
        rule.platformId === platformId &&
        rule.kind === kind &&
        rule.pattern === pattern,
    );
  return rules.filter(rule => findFirstCopy(rule) === rule);
}
