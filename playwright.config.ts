import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from './e2e/support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  projects: [
    {name: 'pageScript', testDir: 'e2e/pageScript'},
    {name: 'flows', testDir: 'e2e/flows'},
  ],
});
