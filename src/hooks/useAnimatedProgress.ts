import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';
import {ANIMATION_DURATION_MS} from '../styles/tokens';

/** Starts at 0 and follows `progress`, clamped to the range 0 to 1. Jumps under Reduce Motion. */
export function useAnimatedProgress(progress: number): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(0));
  const toValue = Math.min(1, Math.max(0, progress));

  useEffect(() => {
    let isCurrent = true;
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (isCurrent) {
        Animated.timing(animatedValue, {
          toValue,
          duration: isReduced ? 0 : ANIMATION_DURATION_MS,
          easing: Easing.out(Easing.cubic),
          useNativeDriver: false,
        }).start();
      }
    });
    return () => {
      isCurrent = false;
      animatedValue.stopAnimation();
    };
  }, [animatedValue, toValue]);

  return animatedValue;
}
