import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PlatformIcon} from '../../components/PlatformIcon';
import {SCREEN_HEADER_STYLE} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import type {PlatformConfig} from '../../lib/config/appConfig';
import type {Access} from '../../lib/limits/access';
import {toRemainingMinutes} from '../../lib/usage/usage';

interface PickerHeaderProps {
  platform: PlatformConfig;
  access: Access;
}

export function PickerHeader({platform, access}: PickerHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={SCREEN_HEADER_STYLE}>
      <PlatformIcon platformId={platform.id} size={48} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {platform.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('picker.remaining', {
            remaining: toRemainingMinutes(access.remainingSeconds),
            limit: access.dailyLimitMin,
          })}
        </Text>
      </View>
      <IconButton
        icon={faXmark}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
