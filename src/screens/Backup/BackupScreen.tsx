import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {SECTION_NAMES} from '../../lib/backup/backupFormat';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection} from '../../lib/store/StoresContext';
import {BackupContents} from './BackupContents';
import {FailureDialog} from './FailureDialog';
import {ImportSheet} from './ImportSheet';
import {useBackupActions} from './useBackupActions';
import {useBackupData} from './useBackupData';

export function BackupScreen(): ReactNode {
  const {t} = useTranslation();
  const {appProtection} = useServices();
  const {strictMode} = useCollection('settings');
  const localData = useBackupData();
  const actions = useBackupActions(localData);
  const {runningAction, pickedBackup, failure} = actions;
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} exit="back" />}
      footer={
        <>
          <Button
            label={t('backup.import')}
            icon={faFileImport}
            variant="tonal"
            disabled={strictMode}
            loading={runningAction === 'pickFile'}
            onPress={actions.pickBackup}
          />
          <Button
            label={t('backup.export')}
            icon={faFileExport}
            loading={runningAction === 'export'}
            onPress={actions.exportBackup}
          />
        </>
      }>
      {strictMode && (
        <Banner
          icon={faLock}
          tone="warning"
          title={t('backup.strictMode.title')}
          message={t('backup.strictMode.message')}
        />
      )}
      <Banner
        icon={faKey}
        tone="success"
        title={t('backup.privacy.title')}
        message={t('backup.privacy.message')}
      />
      <SectionHeader title={t('backup.contents')} />
      <BackupContents
        data={localData}
        names={SECTION_NAMES.filter(
          name => appProtection || name !== 'protectedApps',
        )}
      />
      {pickedBackup && (
        <ImportSheet
          backup={pickedBackup}
          isImporting={runningAction === 'import'}
          onConfirm={() => actions.importBackup(pickedBackup)}
          onCancel={actions.cancelImport}
        />
      )}
      {failure && (
        <FailureDialog failure={failure} onDismiss={actions.dismissFailure} />
      )}
    </Screen>
  );
}
