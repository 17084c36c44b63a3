import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {PlatformIcon} from '../../components/PlatformIcon';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {getCapability, getPlatformConfig} from '../../lib/config/appConfig';
import type {ProfileGroup} from '../../lib/profiles/profiles';
import {useConfig} from '../../lib/store/StoresContext';
import {useTheme} from '../../styles/theme';
import {CARD_PADDING, GAP, RADIUS} from '../../styles/tokens';
import {ProfileRow, type ProfileEntry} from './ProfileRow';

interface ProfileSectionProps {
  group: ProfileGroup;
  onSelect(entry: ProfileEntry): void;
}

export function ProfileSection({
  group: {platformId, profiles, guestContainer},
  onSelect,
}: ProfileSectionProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const config = useConfig();
  const {name} = getPlatformConfig(config, platformId);
  const search = getCapability(config, platformId, 'search');
  const canSearchSignedOut =
    search.status !== 'unavailable' && !search.requiresProfile;
  const entries = profiles.map<ProfileEntry>(profile => ({
    ...profile,
    profile,
  }));
  if (guestContainer) {
    entries.push({
      ...guestContainer,
      label: t('profiles.guest'),
      profile: null,
    });
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={name}
        leading={<PlatformIcon platformId={platformId} size={26} />}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('profiles.addTo', {platform: name}),
          onPress: () => navigation.navigate('SignIn', {platformId}),
        }}
      />
      <ListGroup>
        {entries.map(entry => (
          <ProfileRow
            key={entry.containerId}
            entry={entry}
            platformName={name}
            onPressOptions={() => onSelect(entry)}
          />
        ))}
      </ListGroup>
      {entries.length === 0 && (
        <View style={[styles.placeholder, {borderColor: colors.chartBar}]}>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t(
              canSearchSignedOut
                ? 'profiles.noProfileNeeded'
                : 'profiles.noProfile',
            )}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: GAP},
  placeholder: {
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
