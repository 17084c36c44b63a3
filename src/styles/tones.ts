import type {Palette} from './palettes';

/** Pairs of colors with at least 4.5:1 contrast. */
export const TONES = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  routine: {foreground: 'routine', background: 'routineContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'onSurfaceVariant', background: 'surfaceVariant'},
} satisfies Record<
  string,
  {foreground: keyof Palette; background: keyof Palette}
>;

export type Tone = keyof typeof TONES;
