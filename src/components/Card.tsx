import type {ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../styles/theme';
import {CARD_PADDING, RADIUS} from '../styles/tokens';
import {Touchable, type TouchableProps} from './Touchable';

interface SelectionProps {
  /** Draws a 2-point outline in the primary color, without moving the content. */
  selected?: boolean;
}

function useCardStyle(selected?: boolean): StyleProp<ViewStyle> {
  const {colors} = useTheme();
  return [
    styles.card,
    {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
    selected && {
      borderColor: colors.primary,
      boxShadow: `0px 0px 0px 1px ${colors.primary}`,
    },
  ];
}

export function Card({
  selected,
  style,
  ...props
}: ViewProps & SelectionProps): ReactNode {
  return <View style={[useCardStyle(selected), style]} {...props} />;
}

export function TouchableCard({
  selected,
  style,
  ...props
}: TouchableProps & SelectionProps): ReactNode {
  return <Touchable style={[useCardStyle(selected), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1, padding: CARD_PADDING},
});
