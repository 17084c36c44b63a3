import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../support/baseConfig';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

export default defineConfig(BASE_CONFIG, {
  use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {colorScheme, viewport},
    })),
  ),
});
