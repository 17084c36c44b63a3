import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {BRAND_GRADIENT} from '../styles/palettes';
import {BRAND_THEME} from '../styles/theme';

/** Draws the brand gradient and gives its children the theme that suits it. */
export function BrandSurface({
  children,
  style,
  ...props
}: ViewProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={[styles.surface, style]} {...props}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
              {BRAND_GRADIENT.map((color, index) => (
                <Stop key={color} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeProvider theme={BRAND_THEME}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden', backgroundColor: BRAND_THEME.colors.background},
});
