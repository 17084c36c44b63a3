import Color from 'color';
import type {Settings} from '../types/settings';
import {
  BRAND_GRADIENT,
  BRAND_PALETTE,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from './palettes';
import {createTheme, type Theme} from './theme';

export type CustomTheme = NonNullable<Settings['customTheme']>;

export const ACCENT_COLORS = [
  {name: 'teal', value: '#0D9488'},
  {name: 'sky', value: '#0284C7'},
  {name: 'blue', value: '#2563EB'},
  {name: 'violet', value: '#7C3AED'},
  {name: 'orchid', value: '#C026D3'},
  {name: 'rose', value: '#DB2777'},
  {name: 'orange', value: '#EA580C'},
  {name: 'gold', value: '#B7791F'},
  {name: 'green', value: '#15803D'},
  {name: 'slate', value: '#64748B'},
] as const;

/** The check mark on the selected accent color. */
export const ON_ACCENT_COLOR = '#FFFFFF';

const TINTED_ROLES = [
  'background',
  'surface',
  'surfaceVariant',
  'onSurface',
  'onSurfaceVariant',
  'outline',
  'outlineVariant',
  'primary',
  'onPrimary',
  'primaryContainer',
  'accent',
  'chartBar',
] as const;

/** The built-in light primary is so dark that another hue would barely show in it. */
const BASE_PALETTES = {
  light: {...LIGHT_PALETTE, primary: '#0B57B0'},
  dark: DARK_PALETTE,
};

/** Translucent cards come out lighter on green and yellow than on blue, so the gradient needs a margin. */
const BASE_GRADIENT = BRAND_GRADIENT.map(color =>
  Color(color).darken(0.1).hex(),
);

const MAX_SATURATION = 100;
const LIGHTNESS_PRECISION = 0.05;

/**
 * Returns `color` in the hue of `accent`. It keeps its relative luminance, and
 * so its WCAG contrast with every other color.
 */
function tintColor(color: string, accent: Color): string {
  const source = Color(color);
  if (source.alpha() < 1) {
    return color;
  }
  const saturation =
    (source.saturationl() * accent.saturationl()) / MAX_SATURATION;
  let minLightness = 0;
  let maxLightness = 100;
  while (maxLightness - minLightness > LIGHTNESS_PRECISION) {
    const lightness = (minLightness + maxLightness) / 2;
    const candidate = Color.hsl(accent.hue(), saturation, lightness);
    if (candidate.luminosity() < source.luminosity()) {
      minLightness = lightness;
    } else {
      maxLightness = lightness;
    }
  }
  return Color.hsl(accent.hue(), saturation, maxLightness).hex();
}

/** Status colors keep their hue, because it carries their meaning. */
function tintPalette(palette: Palette, accent: Color): Palette {
  const tintedPalette = {...palette};
  for (const role of TINTED_ROLES) {
    tintedPalette[role] = tintColor(palette[role], accent);
  }
  return tintedPalette;
}

export function createCustomTheme({accentColor, base}: CustomTheme): Theme {
  const accent = Color(accentColor);
  return createTheme(tintPalette(BASE_PALETTES[base], accent), base, {
    gradient: BASE_GRADIENT.map(color => tintColor(color, accent)),
    palette: tintPalette(BRAND_PALETTE, accent),
  });
}
