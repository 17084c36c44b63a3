import type {BackupData} from '../../lib/backup/backupFormat';
import {useCollection} from '../../lib/store/StoresContext';

/** Everything on this phone that belongs in a backup. */
export function useBackupData(): BackupData {
  return {
    platforms: useCollection('platforms'),
    protectedApps: useCollection('protectedApps'),
    routines: useCollection('routines'),
    customRules: useCollection('customRules'),
    pins: useCollection('pins'),
    drafts: useCollection('drafts'),
    checkIns: useCollection('checkIns'),
    usage: useCollection('usage'),
  };
}
