import type {ReactNode} from 'react';
import {Switch as PaperSwitch} from 'react-native-paper';
import {SWITCH_THUMB_COLOR} from '../styles/palettes';
import {useTheme} from '../styles/theme';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({
  label,
  value,
  onChange,
  disabled,
}: SwitchProps): ReactNode {
  const {colors} = useTheme();
  return (
    <PaperSwitch
      accessible
      accessibilityLabel={label}
      accessibilityState={{checked: value}}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      color={SWITCH_THUMB_COLOR}
      thumbColor={SWITCH_THUMB_COLOR}
      trackColor={{true: colors.accent, false: colors.outline}}
      ios_backgroundColor={colors.outline}
    />
  );
}
