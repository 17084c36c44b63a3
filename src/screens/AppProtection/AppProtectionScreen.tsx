import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ProtectionPrivacy} from '../../components/ProtectionPrivacy';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualListGroup} from '../../components/VirtualListGroup';
import {useInstalledApps} from '../../hooks/useInstalledApps';
import {useCollection} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {HelpSheet} from './HelpSheet';
import {MasterSwitch} from './MasterSwitch';
import {ProtectedAppRow} from './ProtectedAppRow';

export function AppProtectionScreen({
  navigation,
}: RouteProps<'AppProtection'>): ReactNode {
  const {t} = useTranslation();
  const protectedApps = useCollection('protectedApps');
  const {getIconUri} = useInstalledApps();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const openPicker = (): void => navigation.navigate('AppPicker');

  const listHeader = (
    <>
      <MasterSwitch />
      <SectionHeader
        title={t('protection.apps.title')}
        action={{label: t('protection.apps.choose'), onPress: openPicker}}
      />
    </>
  );
  const listFooter = (
    <>
      {protectedApps.length === 0 && (
        <ListGroup>
          <ListRow
            title={t('protection.apps.emptyTitle')}
            subtitle={t('protection.apps.emptyMessage')}
            leading={<IconTile icon={faPlus} />}
            onPress={openPicker}
          />
        </ListGroup>
      )}
      <ProtectionPrivacy />
      <ListGroup>
        <ListRow
          showsChevron
          title={t('protection.help.title')}
          subtitle={t('protection.help.hint')}
          leading={<IconTile icon={faCircleQuestion} tone="neutral" />}
          onPress={() => setIsHelpOpen(true)}
        />
      </ListGroup>
    </>
  );
  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader exit="back" title={t('protection.title')} />}>
      <VirtualListGroup
        items={protectedApps}
        getKey={app => app.packageName}
        renderRow={app => (
          <ProtectedAppRow app={app} iconUri={getIconUri(app.packageName)} />
        )}
        header={listHeader}
        footer={listFooter}
      />
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
