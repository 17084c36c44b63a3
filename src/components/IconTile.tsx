import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {useTheme} from '../styles/theme';
import {TONES, type Tone} from '../styles/tones';
import {Icon} from './Icon';

export const TILE_SIZE = 40;

export function getTileStyle(size: number, backgroundColor: string): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = TILE_SIZE,
}: IconTileProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={getTileStyle(size, colors[background])}>
      <Icon icon={icon} size={Math.round(size * 0.43)} color={foreground} />
    </View>
  );
}
