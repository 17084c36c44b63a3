import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useAnimatedProgress} from '../hooks/useAnimatedProgress';
import {useTheme} from '../styles/theme';

interface ProgressRingProps {
  /** Clamped to the range 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Centered in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const {colors} = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const [shownProgress, setShownProgress] = useState(0);

  useEffect(() => {
    const listenerId = animatedProgress.addListener(({value}) =>
      setShownProgress(value),
    );
    return () => animatedProgress.removeListener(listenerId);
  }, [animatedProgress]);

  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View
      style={[styles.ring, {width: size, height: size, padding: strokeWidth}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.outlineVariant} />
        {shownProgress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[shownProgress * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
