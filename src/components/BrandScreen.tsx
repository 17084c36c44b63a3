import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {BrandSurface} from './BrandSurface';
import {Screen, type ScreenProps} from './Screen';

/** A Screen on the brand gradient. Render sheets and dialogs beside it, not inside it. */
export function BrandScreen(props: ScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <BrandSurface style={styles.fill}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen {...props} />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
