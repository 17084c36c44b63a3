import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, RADIUS} from '../styles/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps): ReactNode {
  const {colors} = useTheme();
  const variantStyles = {
    outlined: [
      styles.outlined,
      {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
    ],
    filled: {backgroundColor: colors.primary},
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyles[variant],
        disabled && styles.disabled,
      ]}>
      <Icon
        icon={icon}
        size={17}
        color={variant === 'filled' ? 'onPrimary' : 'onSurface'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {borderWidth: 1},
  disabled: {opacity: 0.35},
});
