import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BLACK_TILE_COLOR, PLATFORM_BRANDS} from '../styles/platformBrands';
import {useTheme} from '../styles/theme';
import type {PlatformId} from '../types/identifiers';
import {getTileStyle, TILE_SIZE} from './IconTile';

interface PlatformIconProps {
  platformId: PlatformId;
  size?: number;
}

export function PlatformIcon({
  platformId,
  size = TILE_SIZE,
}: PlatformIconProps): ReactNode {
  const {colors, dark} = useTheme();
  const {logo, logoColor, logoScale, tileColor} = PLATFORM_BRANDS[platformId];
  const needsOutline = dark && tileColor === BLACK_TILE_COLOR;
  return (
    <View
      style={[
        getTileStyle(size, tileColor),
        needsOutline && [styles.outlined, {borderColor: colors.chartBar}],
      ]}>
      <FontAwesomeIcon
        icon={logo}
        size={Math.round(size * logoScale)}
        color={logoColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outlined: {borderWidth: 1},
});
