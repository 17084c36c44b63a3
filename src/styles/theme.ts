import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  BACKDROP_COLOR,
  BRAND_GRADIENT,
  BRAND_PALETTE,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from './palettes';
import {FONT_FAMILY} from './typography';

/** A gradient, and the palette for content on it. */
export interface Brand {
  gradient: readonly string[];
  palette: Palette;
}

export type Theme = MD3Theme & {colors: Palette; brand: Brand};

const DEFAULT_BRAND: Brand = {gradient: BRAND_GRADIENT, palette: BRAND_PALETTE};

/** Sets every Material color role from `palette`. */
export function createTheme(
  palette: Palette,
  base: 'light' | 'dark',
  brand: Brand = DEFAULT_BRAND,
): Theme {
  const inversePalette = base === 'dark' ? LIGHT_PALETTE : DARK_PALETTE;
  return {
    ...(base === 'dark' ? MD3DarkTheme : MD3LightTheme),
    brand,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILY.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      tertiary: palette.success,
      onTertiary: palette.successContainer,
      tertiaryContainer: palette.successContainer,
      onTertiaryContainer: palette.success,
      onError: palette.surface,
      onErrorContainer: palette.error,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.success,
      shadow: DARK_PALETTE.background,
      scrim: DARK_PALETTE.background,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, 'light');
export const DARK_THEME = createTheme(DARK_PALETTE, 'dark');

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
