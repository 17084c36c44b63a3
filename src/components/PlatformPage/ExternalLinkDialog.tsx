import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExternalDecision} from '../../lib/blocking/decisions';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {useServices} from '../../lib/services/ServicesContext';
import {useConfig} from '../../lib/store/StoresContext';
import type {PlatformId} from '../../types/identifiers';
import {ConfirmDialog} from '../ConfirmDialog';
import {useShowSnackbar} from '../Snackbar';

interface ExternalLinkDialogProps {
  link: ExternalDecision;
  onClose(): void;
}

/** Another platform opens through its picker, so that a link cannot bypass its limits. */
export function ExternalLinkDialog({
  link: {url, host, platform},
  onClose,
}: ExternalLinkDialogProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useServices();
  const config = useConfig();
  const showSnackbar = useShowSnackbar();

  async function openSystemBrowser(): Promise<void> {
    onClose();
    if (!(await links.openUrl(url))) {
      showSnackbar({text: t('session.externalLink.failed')});
    }
  }

  function openPicker(platformId: PlatformId): void {
    onClose();
    navigation.dispatch(
      StackActions.replace('PurposePicker', {platformId, link: url}),
    );
  }

  if (!platform) {
    return (
      <ConfirmDialog
        title={t('session.externalLink.title')}
        message={t('session.externalLink.message', {host})}
        confirmLabel={t('session.externalLink.confirm')}
        cancelLabel={t('session.stayHere')}
        onConfirm={openSystemBrowser}
        onCancel={onClose}
      />
    );
  }
  const {name} = getPlatformConfig(config, platform.id);
  return (
    <ConfirmDialog
      title={t('session.platformLink.title', {platform: name})}
      message={t('session.platformLink.message', {platform: name})}
      confirmLabel={t('session.platformLink.confirm', {platform: name})}
      cancelLabel={t('session.stayHere')}
      onConfirm={() => openPicker(platform.id)}
      onCancel={onClose}
    />
  );
}
