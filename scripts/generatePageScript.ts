import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';

const BLOCKING_DIRECTORY = path.join(__dirname, '../src/lib/blocking');

// Shortened to keep the script under 10 kB. A name that the DOM, PageRules or a
// page message also uses must not be listed.
const INTERNAL_PROPERTY_NAMES = [
  'checkLocation',
  'denyLink',
  'denyLoad',
  'encodedPath',
  'entries',
  'hasHost',
  'hostAndPath',
  'kind',
  'parameter',
  'path',
  'pattern',
  'query',
  'queryName',
  'queryValue',
  'reattach',
  'refresh',
  'setSelectors',
  'stopAutoplay',
  'video',
  'videoUrl',
];

/** Returns top-level statements, which pageScript.ts wraps in a function. */
async function compileEntryPoint(
  fileName: string,
  define: Record<string, string> = {},
): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [path.join(BLOCKING_DIRECTORY, 'page', fileName)],
    bundle: true,
    define,
    format: 'esm',
    minify: true,
    mangleProps: new RegExp(`^(${INTERNAL_PROPERTY_NAMES.join('|')})$`),
    target: ['chrome105', 'safari17'],
    write: false,
  });
  return outputFiles.map(({text}) => text.trim()).join('');
}

/** Hermes keeps no function source, so the app ships page code as strings. */
export async function generatePageScript(): Promise<void> {
  const codeByName = {
    GUARD_PAGE_CODE: await compileEntryPoint('guardPage.ts', {
      HAS_PAGER: 'false',
    }),
    GUARD_PAGE_WITH_PAGER_CODE: await compileEntryPoint('guardPage.ts', {
      HAS_PAGER: 'true',
    }),
    PAUSE_PAGE_CODE: await compileEntryPoint('pausePage.ts'),
  };
  await writeFile(
    path.join(BLOCKING_DIRECTORY, 'pageCode.generated.ts'),
    [
      '// Generated from page/ by `npm run generate`. Do not edit.',
      ...Object.entries(codeByName).map(
        ([name, code]) => `export const ${name} = ${JSON.stringify(code)};`,
      ),
      '',
    ].join('\n'),
  );
}
