import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {PlatformGrid} from '../../components/PlatformGrid';
import {Sheet} from '../../components/Sheet';
import {useShowSnackbar} from '../../components/Snackbar';
import {useProtectionState} from '../../hooks/useProtectionState';
import {getPlatformConfig} from '../../lib/config/appConfig';
import type {DraftContent} from '../../lib/drafts/drafts';
import {listPlatformChoices} from '../../lib/platforms/platformChoices';
import {useServices} from '../../lib/services/ServicesContext';
import {findInterceptedApp} from '../../lib/store/protection';
import {
  useCollection,
  useConfig,
  useStores,
} from '../../lib/store/StoresContext';
import type {PlatformId} from '../../types/identifiers';
import type {ProtectedApp} from '../../types/protectedApp';
import {ProtectedAppSheet} from './ProtectedAppSheet';

interface OpenOfficialAppButtonProps {
  content: DraftContent;
  disabled: boolean;
}

/** Copies the text and opens the tagged platform's app. Asks which one when there is no tag. */
export function OpenOfficialAppButton({
  content,
  disabled,
}: OpenOfficialAppButtonProps): ReactNode {
  const {t} = useTranslation();
  const {clock, links, sharing} = useServices();
  const stores = useStores();
  const config = useConfig();
  const platforms = useCollection('platforms');
  const protection = useProtectionState();
  const showSnackbar = useShowSnackbar();
  const [isChoosingPlatform, setIsChoosingPlatform] = useState(false);
  const [protectedApp, setProtectedApp] = useState<ProtectedApp | null>(null);

  async function openApp(platformId: PlatformId): Promise<void> {
    const {name, officialApp} = getPlatformConfig(config, platformId);
    const interceptedApp =
      protection.state === 'on' &&
      findInterceptedApp(stores, officialApp.androidPackages, clock.getNow());
    if (interceptedApp) {
      setProtectedApp(interceptedApp);
    } else if (!(await links.openOfficialApp(officialApp))) {
      showSnackbar({text: t('plan.draft.notInstalled', {name})});
    }
  }

  function copyAndOpenApp(platformId: PlatformId): void {
    setIsChoosingPlatform(false);
    sharing.copyText(content.text).then(
      () => openApp(platformId),
      () => showSnackbar({text: t('plan.draft.copyFailed')}),
    );
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (content.platformId) {
      copyAndOpenApp(content.platformId);
    } else {
      setIsChoosingPlatform(true);
    }
  }

  return (
    <>
      <Button
        label={t('plan.draft.openApp')}
        disabled={disabled}
        onPress={handlePress}
      />
      {isChoosingPlatform && (
        <Sheet
          title={t('plan.draft.chooseApp')}
          onDismiss={() => setIsChoosingPlatform(false)}>
          <PlatformGrid
            platformIds={listPlatformChoices(platforms)}
            onPress={copyAndOpenApp}
          />
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={() => setIsChoosingPlatform(false)}
          />
        </Sheet>
      )}
      {protectedApp && (
        <ProtectedAppSheet
          app={protectedApp}
          onClose={() => setProtectedApp(null)}
        />
      )}
    </>
  );
}
