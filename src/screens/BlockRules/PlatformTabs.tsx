import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {PlatformIcon} from '../../components/PlatformIcon';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {useConfig} from '../../lib/store/StoresContext';
import {SCREEN_PADDING} from '../../styles/tokens';
import type {PlatformId} from '../../types/identifiers';

interface PlatformTabsProps {
  platformIds: readonly PlatformId[];
  value: PlatformId;
  onChange(platformId: PlatformId): void;
}

export function PlatformTabs({
  platformIds,
  value,
  onChange,
}: PlatformTabsProps): ReactNode {
  const {t} = useTranslation();
  const config = useConfig();
  return (
    <View role="radiogroup" aria-label={t('rules.platform')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {platformIds.map(platformId => (
          <Chip
            key={platformId}
            role="radio"
            label={getPlatformConfig(config, platformId).name}
            leading={<PlatformIcon platformId={platformId} size={22} />}
            selected={platformId === value}
            onPress={() => onChange(platformId)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8},
});
