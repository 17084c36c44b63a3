import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, RADIUS} from '../styles/tokens';
import {TONES, type Tone} from '../styles/tones';
import {Icon} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconDefinition;
}

/** A tinted status label. Not pressable: see Chip. */
export function Badge({label, tone, icon}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={10} color={foreground} />}
      <Text
        variant="chip"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.tile,
  },
  label: {flexShrink: 1},
});
