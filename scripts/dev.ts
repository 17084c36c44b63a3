import {spawnSync} from 'node:child_process';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {concurrently} from 'concurrently';
import {EXPO_ENVIRONMENT} from './expoEnvironment';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const SERVER_PORT = process.env.SERVER_PORT ?? '8000';
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const POLL_INTERVAL_MS = 500;

function assertServerPackagesInstalled(): void {
  const {error, status} = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import fastapi_users',
  ]);
  if (error) {
    throw new Error(
      'Poetry is not on PATH. Install it, then run `poetry -C server install`.',
    );
  }
  if (status !== 0) {
    throw new Error(
      "The server's packages are missing. Run `poetry -C server install`.",
    );
  }
}

function assertPortAvailable(url: string, variableName: string): Promise<void> {
  const {hostname, port} = new URL(url);
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.on('error', () =>
      reject(
        new Error(
          `Port ${port} is not available. Set ${variableName} to a free port.`,
        ),
      ),
    );
    server.listen(Number(port), hostname, () => server.close(() => resolve()));
  });
}

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

/** Requests the bundle first, so that the printed URL opens without waiting for a build. */
async function printUrlWhenReady(): Promise<void> {
  await waitForResponse(`${SERVER_URL}/health`);
  await waitForResponse(
    `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
  );
  console.log(`\nPreview: ${PREVIEW_URL}\nServer:  ${SERVER_URL}\n`);
}

async function startDevStack(): Promise<void> {
  assertServerPackagesInstalled();
  await assertPortAvailable(SERVER_URL, 'SERVER_PORT');
  await assertPortAvailable(PREVIEW_URL, 'METRO_PORT');

  const {result} = concurrently(
    [
      {
        name: 'server',
        command: 'poetry -C server run python -u -m dev',
        env: {SERVER_PORT},
      },
      {
        name: 'metro',
        command: `expo start --localhost --port ${METRO_PORT}`,
        env: {...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_SERVER_URL: SERVER_URL},
      },
    ],
    {killOthersOn: ['success', 'failure'], prefix: 'name', padPrefix: true},
  );
  printUrlWhenReady();
  // The command that failed has printed the cause, such as an unreachable PostgreSQL.
  await result.catch(() => process.exit(1));
}

startDevStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
