import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {countRecords, SECTION_NAMES} from '../../lib/backup/backupFormat';
import type {Backup} from '../../lib/backup/parseBackup';
import {BackupContents} from './BackupContents';

const MAX_LISTED_SKIPPED_VALUES = 5;

interface ImportSheetProps {
  backup: Backup;
  isImporting: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ImportSheet({
  backup: {data, exportedAt, skippedValues},
  isImporting,
  onConfirm,
  onCancel,
}: ImportSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const date = formatDate(exportedAt, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  return (
    <Sheet title={t('backup.review.title')} onDismiss={onCancel}>
      <Text color="onSurfaceVariant">
        {t('backup.review.exportedAt', {date})}
      </Text>
      <BackupContents
        data={data}
        names={SECTION_NAMES.filter(name => countRecords(data, name) > 0)}
      />
      {skippedValues.length > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={t('backup.review.skipped', {count: skippedValues.length})}
          message={skippedValues.slice(0, MAX_LISTED_SKIPPED_VALUES).join('\n')}
        />
      )}
      <Banner
        icon={faCircleInfo}
        tone="primary"
        title={t('backup.review.effects.title')}
        message={t('backup.review.effects.message')}
      />
      <Button
        label={t('backup.review.confirm')}
        loading={isImporting}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="neutral"
        disabled={isImporting}
        onPress={onCancel}
      />
    </Sheet>
  );
}
