import {execFileSync} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import openapiTS, {astToString} from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const API_TYPES_PATH = path.join(
  ROOT_DIRECTORY,
  'src/lib/api/schema.generated.ts',
);
const BUNDLED_CONFIG_PATH = path.join(
  ROOT_DIRECTORY,
  'src/lib/config/bundledConfig.generated.json',
);
const API_TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

/** Writes the OpenAPI file, its types, the bundled config and its manifest. */
export async function generateApi(): Promise<void> {
  execFileSync(
    'poetry',
    ['run', 'python', '-m', 'app.generate', BUNDLED_CONFIG_PATH],
    {cwd: SERVER_DIRECTORY, stdio: 'inherit'},
  );
  const typeNodes = await openapiTS(await readFile(OPENAPI_PATH, 'utf8'));
  await writeFile(API_TYPES_PATH, API_TYPES_HEADER + astToString(typeNodes));
}
