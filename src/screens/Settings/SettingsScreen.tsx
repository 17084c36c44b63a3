import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useIsPro} from '../../hooks/useIsPro';
import {useLanguage} from '../../hooks/useLanguage';
import {useThemeMode} from '../../hooks/useSelectedTheme';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection} from '../../lib/store/StoresContext';
import {DeleteAllRow} from './DeleteAllRow';
import {ProCard} from './ProCard';
import {ProtectionRow} from './ProtectionRow';
import {StrictModeRow} from './StrictModeRow';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appProtection} = useServices();
  const isPro = useIsPro();
  const language = useLanguage();
  const themeMode = useThemeMode();
  const profileCount = useCollection('profiles').length;

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProCard />
      <ListGroup>
        <ListRow
          title={t('settings.profiles')}
          subtitle={
            profileCount > 0
              ? t('settings.profileCount', {count: profileCount})
              : t('settings.noProfiles')
          }
          leading={<IconTile icon={faUserGroup} />}
          showsChevron
          onPress={() => navigation.navigate('Profiles')}
        />
        {appProtection && <ProtectionRow />}
        <StrictModeRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('settings.theme')}
          subtitle={t(`theme.modes.${themeMode}`)}
          leading={<IconTile icon={faPalette} />}
          showsChevron
          onPress={() => navigation.navigate('Theme')}
        />
        <ListRow
          title={t('settings.blockRules')}
          leading={<IconTile icon={faFilter} />}
          trailing={
            !isPro && (
              <Badge tone="primary" icon={faLock} label={t('common.pro')} />
            )
          }
          showsChevron={isPro}
          onPress={() => navigation.navigate('BlockRules')}
        />
        <ListRow
          title={t('settings.language.title')}
          subtitle={t(`settings.language.names.${language}`)}
          leading={<IconTile icon={faLanguage} />}
          showsChevron
          onPress={() => navigation.navigate('Language')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('settings.backup')}
          leading={<IconTile icon={faFileExport} />}
          showsChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('settings.about')}
          leading={<IconTile icon={faCircleInfo} />}
          showsChevron
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllRow />
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('legal.independence.summary')}
      </Text>
    </Screen>
  );
}
