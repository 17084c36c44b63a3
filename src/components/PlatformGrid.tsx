import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getPlatformConfig} from '../lib/config/appConfig';
import {useConfig} from '../lib/store/StoresContext';
import {GAP} from '../styles/tokens';
import type {PlatformId} from '../types/identifiers';
import {TouchableCard} from './Card';
import {Grid} from './Grid';
import {Icon} from './Icon';
import {PlatformIcon} from './PlatformIcon';
import {Text} from './Text';

interface PlatformGridProps {
  platformIds: readonly PlatformId[];
  /** Makes the tiles checkboxes. Without it they are buttons. */
  selectedIds?: readonly PlatformId[];
  onPress(platformId: PlatformId): void;
}

export function PlatformGrid({
  platformIds,
  selectedIds,
  onPress,
}: PlatformGridProps): ReactNode {
  const config = useConfig();
  return (
    <Grid minColumnWidth={86} gap={10}>
      {platformIds.map(platformId => {
        const isSelected = selectedIds?.includes(platformId);
        return (
          <TouchableCard
            key={platformId}
            role={selectedIds ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            selected={isSelected}
            onPress={() => onPress(platformId)}
            style={styles.tile}>
            <PlatformIcon platformId={platformId} size={46} />
            <Text variant="chip" align="center">
              {getPlatformConfig(config, platformId).name}
            </Text>
            {isSelected && (
              <View style={styles.check}>
                <Icon icon={faCircleCheck} size={17} color="primary" />
              </View>
            )}
          </TouchableCard>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 0,
    paddingTop: 20,
  },
  check: {position: 'absolute', top: 7, right: 7},
});
