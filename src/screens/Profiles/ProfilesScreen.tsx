import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {PasswordBanner} from '../../components/PasswordBanner';
import {Screen, SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {getEnabledPlatforms} from '../../lib/platforms/platforms';
import {groupProfiles} from '../../lib/profiles/profiles';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {GAP} from '../../styles/tokens';
import {ProfileActions} from './ProfileActions';
import type {ProfileEntry} from './ProfileRow';
import {ProfileSection} from './ProfileSection';

export function ProfilesScreen({
  navigation,
}: RouteProps<'Profiles'>): ReactNode {
  const {t} = useTranslation();
  const {webContainers} = useServices();
  const [selectedEntry, setSelectedEntry] = useState<ProfileEntry | null>(null);
  const profiles = useCollection('profiles');
  const guestContainers = useCollection('guestContainers');
  const platforms = getEnabledPlatforms(useCollection('platforms'));
  const groups = groupProfiles(
    {profiles, guestContainers},
    platforms.map(({id}) => id),
  );
  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader exit="back" title={t('profiles.title')} />}>
      <FlatList
        data={groups}
        keyExtractor={group => group.platformId}
        renderItem={({item}) => (
          <ProfileSection group={item} onSelect={setSelectedEntry} />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponentStyle={styles.banners}
        ListHeaderComponent={
          <>
            <PasswordBanner />
            {!webContainers.isIsolationSupported() && (
              <Banner
                icon={faCircleInfo}
                tone="warning"
                title={t('profiles.limits.noIsolation.title')}
                message={t('profiles.limits.noIsolation.message')}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <StatusMessage
            icon={faUser}
            title={t('profiles.empty.title')}
            message={t('profiles.empty.message')}
            action={{
              label: t('profiles.empty.action'),
              onPress: () => navigation.navigate('Platforms'),
            }}
          />
        }
      />
      {selectedEntry && (
        <ProfileActions
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: {gap: GAP},
});
