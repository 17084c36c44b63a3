import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faCircleMinus} from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {PlatformGrid} from '../../components/PlatformGrid';
import {PlatformIcon} from '../../components/PlatformIcon';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {
  disablePlatform,
  enablePlatform,
  getEnabledPlatforms,
  movePlatformUp,
} from '../../lib/platforms/platforms';
import {
  useCollection,
  useConfig,
  useStores,
} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {PLATFORM_IDS, type PlatformId} from '../../types/identifiers';

export function PlatformsScreen({
  navigation,
}: RouteProps<'Platforms'>): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const {defaultDailyLimitMin} = useCollection('settings');
  const enabledIds = getEnabledPlatforms(useCollection('platforms')).map(
    ({id}) => id,
  );
  const otherIds = PLATFORM_IDS.filter(id => !enabledIds.includes(id));

  function addPlatform(id: PlatformId): void {
    stores.platforms.updateValue(platforms =>
      enablePlatform(platforms, id, defaultDailyLimitMin),
    );
  }

  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('home.platforms.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      {enabledIds.length > 0 && (
        <>
          <SectionHeader title={t('home.platforms.onHome')} />
          <ListGroup>
            {enabledIds.map((id, index) => (
              <EnabledPlatformRow
                key={id}
                platformId={id}
                isFirst={index === 0}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="onSurfaceVariant">
            {t('home.platforms.note')}
          </Text>
        </>
      )}
      {otherIds.length > 0 && (
        <>
          <SectionHeader title={t('home.platforms.add')} />
          <PlatformGrid platformIds={otherIds} onPress={addPlatform} />
        </>
      )}
    </Screen>
  );
}

function EnabledPlatformRow({
  platformId,
  isFirst,
}: {
  platformId: PlatformId;
  isFirst: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const {name} = getPlatformConfig(useConfig(), platformId);
  return (
    <ListRow
      title={name}
      leading={<PlatformIcon platformId={platformId} />}
      control={
        <View style={styles.controls}>
          <IconButton
            variant="plain"
            icon={faArrowUp}
            label={t('home.platforms.moveUp', {platform: name})}
            disabled={isFirst}
            onPress={() =>
              stores.platforms.updateValue(platforms =>
                movePlatformUp(platforms, platformId),
              )
            }
          />
          <IconButton
            variant="plain"
            icon={faCircleMinus}
            label={t('home.platforms.remove', {platform: name})}
            onPress={() =>
              stores.platforms.updateValue(platforms =>
                disablePlatform(platforms, platformId),
              )
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', marginRight: -12},
});
