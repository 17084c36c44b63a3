import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SCREEN_PADDING} from '../styles/tokens';

interface GridProps {
  /** At the default text size. Larger text gets fewer, wider columns. */
  minColumnWidth: number;
  gap: number;
  children: ReactNode;
}

/** Equal columns across a screen's content width. */
export function Grid({minColumnWidth, gap, children}: GridProps): ReactNode {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const widthWithGap = useSafeAreaFrame().width - 2 * SCREEN_PADDING + gap;
  const columnCount = Math.max(
    1,
    Math.floor(widthWithGap / (minColumnWidth * fontScale + gap)),
  );
  const width = Math.floor(widthWithGap / columnCount - gap);
  return (
    <View style={[styles.grid, {gap}]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={{width}}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The extra point absorbs pixel rounding, which would wrap the last column.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginRight: -1},
});
