import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faUniversalAccess} from '@fortawesome/free-solid-svg-icons/faUniversalAccess';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Switch} from '../../components/Switch';
import {useAppProtection} from '../../hooks/useAppProtection';
import {useProtectionState} from '../../hooks/useProtectionState';
import {disableProtection} from '../../lib/store/protection';
import {useStores} from '../../lib/store/StoresContext';

/** The master switch and the permission status, below a banner when protection cannot run. */
export function MasterSwitch(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appProtection = useAppProtection();
  const stores = useStores();
  const {state, isGranted} = useProtectionState();
  const lacksPermission = state === 'awaitingPermission' || state === 'revoked';

  function setProtection(isOn: boolean): void {
    if (isOn) {
      navigation.navigate('ProtectionDisclosure');
    } else {
      disableProtection(stores, appProtection);
    }
  }

  return (
    <>
      {(lacksPermission || state === 'disconnected') && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={t(
            lacksPermission
              ? 'protection.warning.missingTitle'
              : 'protection.warning.stoppedTitle',
          )}
          message={t(
            lacksPermission
              ? 'protection.warning.missingMessage'
              : 'protection.warning.disconnectedMessage',
          )}
          action={{
            label: t('common.openSettings'),
            onPress: () => appProtection.openAccessibilitySettings(),
          }}
        />
      )}
      <ListGroup>
        <ListRow
          title={t('protection.masterSwitch')}
          subtitle={t('protection.masterSwitchHint')}
          leading={<IconTile icon={faShieldHalved} />}
          control={
            <Switch
              label={t('protection.masterSwitch')}
              value={state === 'on' || state === 'disconnected'}
              onChange={setProtection}
            />
          }
        />
        <ListRow
          title={t('protection.permission')}
          leading={<IconTile icon={faUniversalAccess} />}
          trailing={
            isGranted ? (
              <Badge tone="success" label={t('protection.granted')} />
            ) : (
              <Badge
                tone={lacksPermission ? 'warning' : 'neutral'}
                label={t('protection.notGranted')}
              />
            )
          }
        />
        {lacksPermission && (
          <Button
            variant="text"
            label={t('protection.keepOff')}
            onPress={() => setProtection(false)}
          />
        )}
      </ListGroup>
    </>
  );
}
