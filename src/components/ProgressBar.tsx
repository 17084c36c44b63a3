import type {ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useAnimatedProgress} from '../hooks/useAnimatedProgress';
import type {Palette} from '../styles/palettes';
import {useTheme} from '../styles/theme';
import {RADIUS} from '../styles/tokens';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  color?: keyof Palette;
}

/** Decorative: state the value in text beside it. */
export function ProgressBar({
  progress,
  color = 'primary',
}: ProgressBarProps): ReactNode {
  const {colors} = useTheme();
  const width = useAnimatedProgress(progress).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View style={[styles.bar, {backgroundColor: colors.surfaceVariant}]}>
      <Animated.View
        style={[styles.bar, {width, backgroundColor: colors[color]}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
