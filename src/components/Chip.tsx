import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox' | 'button';
  /** Omit for the role `button`. */
  selected?: boolean;
  leading?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  selected,
  leading,
  onPress,
  style,
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected
          ? {backgroundColor: colors.primary, borderColor: colors.primary}
          : {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
        style,
      ]}>
      {leading}
      <Text
        variant="label"
        color={selected ? 'onPrimary' : 'onSurface'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
