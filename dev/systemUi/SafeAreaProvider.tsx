import {type ReactNode, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** Phones up to this height have neither a display cutout nor a home indicator. */
const MAX_SMALL_PHONE_HEIGHT = 667;

const INSETS = {
  smallPhone: {top: 20, right: 0, bottom: 0, left: 0},
  android: {top: 44, right: 0, bottom: 24, left: 0},
  ios: {top: 47, right: 0, bottom: 34, left: 0},
};

export function SafeAreaProvider({
  os,
  children,
}: {
  os: 'ios' | 'android';
  children: ReactNode;
}): ReactNode {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = INSETS[height <= MAX_SMALL_PHONE_HEIGHT ? 'smallPhone' : os];
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
