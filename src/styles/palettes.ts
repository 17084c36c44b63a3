export const LIGHT_PALETTE = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#ECF0F6',
  onSurface: '#111827',
  onSurfaceVariant: '#566070',
  outline: '#7C8799',
  outlineVariant: '#E3E8F0',
  primary: '#003470',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3ECFA',
  success: '#0B6B5C',
  successContainer: '#DDF7EF',
  warning: '#8A4B00',
  warningContainer: '#FEF0D7',
  routine: '#4C3BB8',
  routineContainer: '#EAE7FD',
  error: '#B42318',
  errorContainer: '#FDE6E6',
  /** Switch tracks, dots and progress lines. Too light for text. */
  accent: '#0D9488',
  chartBar: '#B9CBE8',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#0A1120',
  surface: '#141E33',
  surfaceVariant: '#1D2942',
  onSurface: '#F1F5FB',
  onSurfaceVariant: '#9FACC2',
  outline: '#6B7B99',
  outlineVariant: '#24314D',
  primary: '#9CC2FF',
  onPrimary: '#04224B',
  primaryContainer: '#1A2F55',
  success: '#6EE7CF',
  successContainer: '#0F3834',
  warning: '#FCCB7A',
  warningContainer: '#402E10',
  routine: '#C3BAFF',
  routineContainer: '#2A2657',
  error: '#FFA8A0',
  errorContainer: '#451C1F',
  accent: '#0E9F90',
  chartBar: '#31466F',
};

export const BRAND_GRADIENT = ['#0A4A94', '#003470', '#022350'] as const;

/** For content on the brand gradient, in both color schemes. */
export const BRAND_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#003470',
  surface: '#FFFFFF14',
  surfaceVariant: '#FFFFFF14',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#BCD0EE',
  outline: '#FFFFFF52',
  outlineVariant: '#FFFFFF24',
  primary: '#5EEAD4',
  onPrimary: '#022350',
  primaryContainer: '#FFFFFF14',
  success: '#5EEAD4',
  successContainer: '#5EEAD41A',
  warningContainer: '#00000047',
  errorContainer: '#00000047',
  accent: '#5EEAD4',
};

export const SWITCH_THUMB_COLOR = '#FFFFFF';
export const BACKDROP_COLOR = '#030816C7';
export const RAISED_SHADOW = '0px 10px 24px #02235029';
