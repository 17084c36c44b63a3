import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {MAX_BACKUP_MEGABYTES} from '../../lib/backup/backupFormat';
import type {Failure} from './useBackupActions';

interface FailureDialogProps {
  failure: Failure;
  onDismiss(): void;
}

export function FailureDialog({
  failure,
  onDismiss,
}: FailureDialogProps): ReactNode {
  const {t} = useTranslation();
  const isExport = failure.code === 'exportFailed';
  return (
    <ConfirmDialog
      title={t(
        isExport ? 'backup.errors.exportTitle' : 'backup.errors.importTitle',
      )}
      message={t(`backup.errors.${failure.code}`, {
        replace: {
          ...failure,
          section:
            'section' in failure && t(`backup.sections.${failure.section}`),
          maxMegabytes: MAX_BACKUP_MEGABYTES,
        },
      })}
      confirmLabel={t('backup.errors.dismiss')}
      cancelLabel={null}
      onConfirm={onDismiss}
      onCancel={onDismiss}
    />
  );
}
