import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, RADIUS} from '../styles/tokens';
import {Text} from './Text';

/** Looks like a small filled button, for a card that is pressable as a whole. */
export function PillLabel({label}: {label: string}): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors.primary}]}>
      <Text
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.pill},
});
