import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useProtectionState} from '../../hooks/useProtectionState';
import {useCollection} from '../../lib/store/StoresContext';

export function ProtectionRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {state} = useProtectionState();
  const enabledApps = useCollection('protectedApps').filter(app => app.enabled);
  const needsAttention = state !== 'on' && state !== 'off';
  return (
    <ListRow
      showsChevron
      title={t('protection.title')}
      subtitle={t(`protection.summary.${state}`, {count: enabledApps.length})}
      leading={
        <IconTile
          icon={faShieldHalved}
          tone={needsAttention ? 'warning' : 'primary'}
        />
      }
      onPress={() => navigation.navigate('AppProtection')}
    />
  );
}
