// Builds and checks the release Hermes bytecode of both platforms. Store
// builds create their own bundle through Gradle and Xcode.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {EXPO_ENVIRONMENT} from './expoEnvironment';

const MAX_BYTECODE_BYTES = 4_600_000;
const EXAMPLE_SERVER_URL = 'https://errand.example';
const DEVELOPMENT_DIRECTORY = /(^|\/)(dev|test)\//;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function createEnvironment(): NodeJS.ProcessEnv {
  let serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    serverUrl = EXAMPLE_SERVER_URL;
    console.log(
      `EXPO_PUBLIC_SERVER_URL is not set: using the reserved address ${serverUrl}. Do not ship these bundles.`,
    );
  }
  // Metro caches the inlined URL in TMPDIR, from where it would reach a build
  // with another URL.
  const cacheDirectory = path.resolve(
    'node_modules/.cache/bundle',
    encodeURIComponent(serverUrl),
  );
  mkdirSync(cacheDirectory, {recursive: true});
  return {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    TMPDIR: cacheDirectory,
  };
}

function runCommand(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
): void {
  const {status, error} = spawnSync(command, args, {env, stdio: 'inherit'});
  if (status !== 0) {
    console.error(error?.message ?? `${command} exited with status ${status}`);
    process.exit(1);
  }
}

function buildBytecode(platform: string, env: NodeJS.ProcessEnv): void {
  const bundlePath = `build/${platform}.js`;
  // Like Gradle and Xcode, leave minification to Hermes.
  runCommand(
    'node_modules/.bin/expo',
    [
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', `${bundlePath}.map`],
    ],
    env,
  );
  runCommand(
    HERMESC_PATH,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=build/${platform}.hbc`,
      bundlePath,
    ],
    env,
  );
}

function findDevelopmentModules(platform: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`build/${platform}.js.map`, 'utf8'),
  );
  // Sources are relative to the project root, as in /src/App.tsx.
  return sourceMap.sources.filter(
    source =>
      !source.includes('node_modules/') && DEVELOPMENT_DIRECTORY.test(source),
  );
}

function checkBundle(platform: string): void {
  const bytecodePath = `build/${platform}.hbc`;
  const sizeBytes = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    console.error(
      `${bytecodePath} size ${sizeBytes} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
    process.exitCode = 1;
  }
  for (const modulePath of findDevelopmentModules(platform)) {
    console.error(
      `${bytecodePath} contains the development module ${modulePath}`,
    );
    process.exitCode = 1;
  }
}

const environment = createEnvironment();
runCommand('node', ['scripts/checkServerUrl.js'], environment);
mkdirSync('build', {recursive: true});
for (const platform of ['android', 'ios']) {
  buildBytecode(platform, environment);
  checkBundle(platform);
}
