import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, RADIUS} from '../styles/tokens';
import {TEXT_STYLES} from '../styles/typography';

const VARIANTS = {
  filled: {mode: 'contained', background: 'primary', text: 'onPrimary'},
  tonal: {mode: 'contained', background: 'primaryContainer', text: 'primary'},
  neutral: {mode: 'contained', background: 'surfaceVariant', text: 'onSurface'},
  destructive: {mode: 'contained', background: 'error', text: 'onError'},
  text: {mode: 'text', background: undefined, text: 'primary'},
} as const;

interface ButtonProps {
  /** One line: about 24 Latin characters fit at the largest text size. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  loading,
  style,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {mode, background, text} = VARIANTS[variant];
  const renderIcon = ({color}: {color: string}): ReactNode =>
    loading ? (
      <ActivityIndicator aria-hidden color={color} />
    ) : (
      icon && <FontAwesomeIcon icon={icon} size={16} color={color} />
    );
  return (
    <PaperButton
      compact
      mode={mode}
      buttonColor={background && colors[background]}
      textColor={colors[text]}
      icon={loading || icon ? renderIcon : undefined}
      accessibilityLabel={label}
      disabled={disabled || loading}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={TEXT_STYLES.rowTitle}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS.control},
  content: {minHeight: 54},
});
