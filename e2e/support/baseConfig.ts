import {existsSync} from 'node:fs';
import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const METRO_PORT = process.env.E2E_METRO_PORT ?? '8181';
const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '8100';
const DEFAULT_DATABASE_URL = 'postgresql://127.0.0.1:5432';

/** Set both variables to test a running `npm run dev` instead of starting one. */
const RUNNING_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const SERVER_URL =
  process.env.E2E_SERVER_URL ?? `http://127.0.0.1:${SERVER_PORT}`;
const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://localhost:${METRO_PORT}`;

// Playwright empties outputDir at startup, so concurrent runs need one each.
// Workers inherit the variable from the main process.
process.env.E2E_RUN_ID ??= String(process.pid);

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** A database of its own on the developer's PostgreSQL server. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = '/errand_e2e';
  return url.href;
}

export const BASE_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(
    PROJECT_DIRECTORY,
    'test-results',
    process.env.E2E_RUN_ID,
  ),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  webServer: RUNNING_PREVIEW_URL
    ? undefined
    : {
        command: 'npm run dev',
        cwd: PROJECT_DIRECTORY,
        env: {METRO_PORT, SERVER_PORT, DATABASE_URL: getTestDatabaseUrl()},
        wait: {stdout: /Preview: http/},
        timeout: 600_000,
        gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
      },
};
