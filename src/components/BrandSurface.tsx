import {useId, useMemo, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createTheme, useTheme} from '../styles/theme';

/** Draws the brand gradient and gives its children the theme that suits it. */
export function BrandSurface({
  children,
  style,
  ...props
}: ViewProps): ReactNode {
  const {brand} = useTheme();
  const theme = useMemo(
    () => createTheme(brand.palette, 'dark', brand),
    [brand],
  );
  const gradientId = useId();
  return (
    <View
      style={[
        styles.surface,
        {backgroundColor: brand.palette.background},
        style,
      ]}
      {...props}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
              {brand.gradient.map((color, index) => (
                <Stop key={index} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden'},
});
