import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowSnackbar} from '../../components/Snackbar';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {BackupError, type BackupFailure} from '../../lib/backup/backupError';
import {
  getBackupFileName,
  serializeBackup,
  type BackupData,
} from '../../lib/backup/backupFormat';
import {mergeBackup} from '../../lib/backup/mergeBackup';
import {readBackupFile, type Backup} from '../../lib/backup/parseBackup';
import {useServices} from '../../lib/services/ServicesContext';
import {serializeCollections} from '../../lib/store/storageFormat';
import {useConfig, useStoresContext} from '../../lib/store/StoresContext';

/** The failure of each action when the device, rather than the file's content, is the cause. */
const DEVICE_FAILURE_CODES = {
  export: 'exportFailed',
  pickFile: 'unreadable',
  import: 'unsaved',
} as const;

type BackupAction = keyof typeof DEVICE_FAILURE_CODES;

export type Failure =
  BackupFailure | {code: (typeof DEVICE_FAILURE_CODES)[BackupAction]};

interface BackupActions {
  runningAction: BackupAction | null;
  /** The valid file that awaits confirmation. */
  pickedBackup: Backup | null;
  failure: Failure | null;
  exportBackup(): void;
  pickBackup(): void;
  importBackup(backup: Backup): void;
  cancelImport(): void;
  dismissFailure(): void;
}

export function useBackupActions(localData: BackupData): BackupActions {
  const {t} = useTranslation();
  const {appProtection, clock, sharing} = useServices();
  const {commitJournalEntry} = useStoresContext();
  const config = useConfig();
  const showSnackbar = useShowSnackbar();
  const {runningAction, runExclusively} = useExclusiveAction<BackupAction>();
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  function runAction(name: BackupAction, action: () => Promise<void>): void {
    runExclusively(name, action).catch(error =>
      setFailure(
        error instanceof BackupError
          ? error.failure
          : {code: DEVICE_FAILURE_CODES[name]},
      ),
    );
  }

  async function exportBackup(): Promise<void> {
    const now = clock.getNow();
    const content = serializeBackup(localData, now);
    if (await sharing.shareJsonFile(getBackupFileName(now), content)) {
      showSnackbar({text: t('backup.exported')});
    }
  }

  async function pickBackup(): Promise<void> {
    const file = await sharing.pickFile();
    if (!file) {
      return;
    }
    const backup = await readBackupFile(file, config);
    // iOS has no App Protection screen on which these could be removed.
    const protectedApps = appProtection ? backup.data.protectedApps : [];
    setPickedBackup({...backup, data: {...backup.data, protectedApps}});
  }

  async function importBackup({data}: Backup): Promise<void> {
    const items = serializeCollections(
      mergeBackup(localData, data, config, clock.getNow()),
    );
    await commitJournalEntry({kind: 'import', items});
    showSnackbar({text: t('backup.imported')});
  }

  return {
    runningAction,
    pickedBackup,
    failure,
    exportBackup: () => runAction('export', exportBackup),
    pickBackup: () => runAction('pickFile', pickBackup),
    importBackup: backup => runAction('import', () => importBackup(backup)),
    cancelImport: () => setPickedBackup(null),
    dismissFailure: () => setFailure(null),
  };
}
