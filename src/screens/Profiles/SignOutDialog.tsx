import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useShowSnackbar} from '../../components/Snackbar';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {useServices} from '../../lib/services/ServicesContext';
import {signOutContainer} from '../../lib/store/profileData';
import {useConfig, useStores} from '../../lib/store/StoresContext';
import type {ProfileEntry} from './ProfileRow';

interface SignOutDialogProps {
  entry: ProfileEntry;
  /** `delete` also removes the profile. */
  action: 'signOut' | 'delete';
  onClose(): void;
}

export function SignOutDialog({
  entry: {platformId, label, containerId, profile},
  action,
  onClose,
}: SignOutDialogProps): ReactNode {
  const {t} = useTranslation();
  const services = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const platform = getPlatformConfig(useConfig(), platformId).name;

  async function handleConfirm(): Promise<void> {
    onClose();
    try {
      await signOutContainer(services, stores, containerId);
    } catch {
      showSnackbar({text: t('profiles.confirm.failed', {label})});
      return;
    }
    if (action === 'delete') {
      stores.profiles.updateValue(profiles =>
        profiles.filter(({id}) => id !== profile?.id),
      );
    }
    showSnackbar({text: t(`profiles.confirm.${action}.done`, {label})});
  }

  return (
    <ConfirmDialog
      destructive
      title={t(`profiles.confirm.${action}.title`, {label})}
      message={
        services.webContainers.isIsolationSupported()
          ? t(`profiles.confirm.${action}.message`, {platform})
          : t('profiles.confirm.noIsolation')
      }
      confirmLabel={t(`profiles.actions.${action}`)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
