import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo, type ReactNode} from 'react';
import type {Palette} from '../styles/palettes';
import {useTheme} from '../styles/theme';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: keyof Palette;
}

export const Icon = memo(function ThemedIcon({
  icon,
  size = 16,
  color = 'onSurface',
}: IconProps): ReactNode {
  const {colors} = useTheme();
  return <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />;
});
