import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Palette} from '../styles/palettes';
import {MIN_TOUCH_SIZE} from '../styles/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** An inline action, as wide as its label. */
export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'primary',
}: Action & {color?: keyof Palette}): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.button}>
      <Text variant="label" color={color} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
