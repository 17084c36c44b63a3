import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../components/AppIcon';
import {ListRow} from '../../components/ListRow';
import {PendingChangeRow} from '../../components/PendingChangeNotice';
import {Switch} from '../../components/Switch';
import {useFormatter} from '../../hooks/useFormatter';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {findPlatformByPackage} from '../../lib/config/appConfig';
import {useConfig} from '../../lib/store/StoresContext';
import type {ProtectedApp} from '../../types/protectedApp';

interface ProtectedAppRowProps {
  app: ProtectedApp;
  iconUri: string | undefined;
}

export function ProtectedAppRow({
  app,
  iconUri,
}: ProtectedAppRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const navigation = useNavigation();
  const {saveProtectedApp} = useStrictModeActions();
  const {packageName, label} = app;
  const platform = findPlatformByPackage(useConfig(), packageName);

  function openLimitEditor(): void {
    if (platform) {
      navigation.navigate('LimitEditor', {platformId: platform.id});
    } else {
      navigation.navigate('AppLimitEditor', {packageName});
    }
  }

  return (
    <PendingChangeRow kind="protectedApp" recordId={packageName} name={label}>
      <ListRow
        title={label}
        subtitle={
          platform
            ? t('protection.apps.sharedLimit', {name: platform.name})
            : t('protection.apps.ownLimit', {
                duration: formatDuration(app.dailyLimitMin),
              })
        }
        leading={<AppIcon packageName={packageName} iconUri={iconUri} />}
        control={
          <Switch
            label={label}
            value={app.enabled}
            onChange={enabled => saveProtectedApp({...app, enabled})}
          />
        }
        showsChevron={!platform}
        onPress={openLimitEditor}
      />
    </PendingChangeRow>
  );
}
