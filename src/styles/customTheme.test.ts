import Color from 'color';
import fc from 'fast-check';
import {ACCENT_COLORS, createCustomTheme, ON_ACCENT_COLOR} from './customTheme';
import {SWITCH_THUMB_COLOR} from './palettes';
import {createTheme, DARK_THEME, LIGHT_THEME} from './theme';
import {TONES} from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function combineRoles(
  foregrounds,
  backgrounds,
  minContrast = MIN_TEXT_CONTRAST,
) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({foreground, background, minContrast})),
  );
}

const SURFACES = ['background', 'surface', 'surfaceVariant'];

/** The pairs that components also use on the brand gradient. */
const COMMON_PAIRS = [
  ...combineRoles(
    ['onSurface', 'onSurfaceVariant', 'primary'],
    [...SURFACES, 'primaryContainer'],
  ),
  ...combineRoles(['success', 'warning'], SURFACES),
  ...combineRoles(['onPrimary'], ['primary']),
  ...Object.values(TONES).flatMap(tone =>
    combineRoles([tone.foreground], [tone.background]),
  ),
  ...combineRoles(['accent'], SURFACES, MIN_GRAPHIC_CONTRAST),
];

const SCREEN_PAIRS = [
  ...COMMON_PAIRS,
  ...combineRoles(['error', 'routine'], SURFACES),
  ...combineRoles(['onError'], ['error']),
  ...combineRoles(['onSurface'], ['chartBar']),
  ...combineRoles(['inverseOnSurface', 'inversePrimary'], ['inverseSurface']),
  ...combineRoles(['outline'], ['background', 'surface'], MIN_GRAPHIC_CONTRAST),
  ...combineRoles(['switchThumb'], ['accent', 'outline'], MIN_GRAPHIC_CONTRAST),
];

function findLowContrastPairs(colors, pairs) {
  return pairs.filter(({foreground, background, minContrast}) => {
    const layer = Color(colors[background]);
    const blendedColor = Color(colors.background).mix(
      layer.alpha(1),
      layer.alpha(),
    );
    return Color(colors[foreground]).contrast(blendedColor) < minContrast;
  });
}

function findViolations({colors, brand}) {
  const brandColors = createTheme(brand.palette, 'dark').colors;
  return [
    ...findLowContrastPairs(
      {...colors, switchThumb: SWITCH_THUMB_COLOR},
      SCREEN_PAIRS,
    ),
    ...brand.gradient.flatMap(background =>
      findLowContrastPairs({...brandColors, background}, COMMON_PAIRS),
    ),
  ];
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the built-in %s theme meets WCAG AA', (_, theme) => {
  expect(findViolations(theme)).toEqual([]);
});

describe.each(['light', 'dark'])('on a %s base', base => {
  test.each(ACCENT_COLORS)('$name meets WCAG AA', ({value}) => {
    expect(
      findViolations(createCustomTheme({accentColor: value, base})),
    ).toEqual([]);
  });

  test('any stored accent color meets WCAG AA', () => {
    const accentColors = fc
      .integer({min: 0, max: 0xffffff})
      .map(value => Color(value).hex());

    fc.assert(
      fc.property(accentColors, accentColor => {
        expect(findViolations(createCustomTheme({accentColor, base}))).toEqual(
          [],
        );
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

test.each(ACCENT_COLORS)('the check mark is visible on $name', ({value}) => {
  expect(Color(ON_ACCENT_COLOR).contrast(Color(value))).toBeGreaterThanOrEqual(
    MIN_GRAPHIC_CONTRAST,
  );
});

test('a custom theme takes the hue of its accent color', () => {
  const {colors} = createCustomTheme({accentColor: '#00FF00', base: 'light'});

  expect(Color(colors.primary).hue()).toBe(120);
});

test('a custom theme keeps the error color', () => {
  const {colors} = createCustomTheme({accentColor: '#00FF00', base: 'light'});

  expect(colors.error).toBe('#B42318');
});
