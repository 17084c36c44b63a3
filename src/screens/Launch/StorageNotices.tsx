import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useServices} from '../../lib/services/ServicesContext';
import {repairCollections, retryFailedWrites} from '../../lib/store/stores';
import {useStores} from '../../lib/store/StoresContext';

export function StorageNotices(): ReactNode {
  const {storageStatus} = useStores();
  const unsavedCount = useStore(
    storageStatus,
    status => status.unsavedNames.length,
  );
  return (
    <>
      <DamagedDataNotice />
      {/* The key shows a dismissed notice again when another collection fails. */}
      {unsavedCount > 0 && <UnsavedDataNotice key={unsavedCount} />}
    </>
  );
}

function DamagedDataNotice(): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const damagedNames = useStore(
    stores.storageStatus,
    status => status.damagedNames,
  );
  if (damagedNames.length === 0) {
    return null;
  }
  const names = damagedNames
    .map(name => t(`launch.collections.${name}`))
    .join(', ');
  return (
    <ConfirmDialog
      title={t('launch.damaged.title')}
      message={t('launch.damaged.message', {names})}
      confirmLabel={t('launch.damaged.confirm')}
      cancelLabel={null}
      onConfirm={() => repairCollections(stores)}
      onCancel={() => repairCollections(stores)}
    />
  );
}

function UnsavedDataNotice(): ReactNode {
  const {t} = useTranslation();
  const {appLifecycle} = useServices();
  const stores = useStores();
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(
    () => appLifecycle.subscribe(() => retryFailedWrites(stores)),
    [appLifecycle, stores],
  );

  if (isDismissed) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('launch.unsaved.title')}
      message={t('launch.unsaved.message')}
      confirmLabel={t('common.retry')}
      cancelLabel={t('launch.unsaved.later')}
      onConfirm={() => retryFailedWrites(stores)}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
