import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export interface Work {
  name: string;
  /** An SPDX identifier. */
  licenseId: string;
  /** The copyright or attribution notice. Empty when the work has none. */
  notice: string;
}

interface LockEntry {
  license?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
}

/** Keyed by the package's directory. The project's own key is empty. */
type LockEntries = Record<string, LockEntry>;

/** Expo and React Native list these as dependencies, but they run only at build time. */
const BUILD_TOOL_PATTERNS = [
  /^(@expo\/|@types\/|babel-)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(commander|react-devtools-core|semver|tinyglobby|ws|xml2js|yargs)$/,
];

const LICENSE_FILE_NAME = /^(MIT-)?LICEN[CS]E/i;
/** The lookahead skips wrapped lines of the license text itself. */
const COPYRIGHT_LINE = /^Copyright (?!and |Holder).*$/gm;

/** Returns the icons, the font and the npm packages that the app contains. */
export function listShippedWorks(): Work[] {
  return [
    {
      name: 'Font Awesome Free',
      licenseId: 'CC-BY-4.0',
      notice: 'Icons by Fonticons, Inc. (https://fontawesome.com)',
    },
    {
      name: 'Simple Icons',
      licenseId: 'CC0-1.0',
      notice: 'https://simpleicons.org',
    },
    {
      name: 'Plus Jakarta Sans',
      licenseId: 'OFL-1.1',
      notice: readCopyrightNotice('assets/fonts/OFL.txt'),
    },
    ...listShippedPackages(),
    // A build tool, but the bundle contains its module loader.
    {
      name: '@expo/cli',
      licenseId: 'MIT',
      notice: readPackageNotice('node_modules/expo'),
    },
  ];
}

function listShippedPackages(): Work[] {
  const entries: LockEntries = JSON.parse(
    readText('package-lock.json'),
  ).packages;
  const worksByDirectory = new Map<string, Work>();

  function visitDependencies(parentDirectory: string): void {
    const parent = entries[parentDirectory];
    const names = Object.keys({
      ...parent?.dependencies,
      ...parent?.optionalDependencies,
    });
    for (const name of names.filter(isShipped)) {
      const directory = resolveDirectory(entries, parentDirectory, name);
      if (!worksByDirectory.has(directory)) {
        worksByDirectory.set(directory, {
          name,
          licenseId: chooseLicense(name, entries[directory]?.license),
          notice: readPackageNotice(directory),
        });
        visitDependencies(directory);
      }
    }
  }

  visitDependencies('');
  // A package that is installed in several versions is listed once.
  const works = [...worksByDirectory.values()];
  return [...new Map(works.map(work => [work.name, work])).values()].sort(
    (first, second) => (first.name < second.name ? -1 : 1),
  );
}

function isShipped(name: string): boolean {
  return !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name));
}

/** Searches the parent directories, as Node does. */
function resolveDirectory(
  entries: LockEntries,
  parentDirectory: string,
  name: string,
): string {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (directory in entries) {
    return directory;
  }
  if (parentDirectory === '.') {
    throw new Error(`package-lock.json has no entry for name=${name}`);
  }
  return resolveDirectory(entries, path.posix.dirname(parentDirectory), name);
}

/** Errand takes MIT where it has the choice. Font Awesome's other license covers the icons, which are listed separately. */
function chooseLicense(name: string, expression?: string): string {
  if (expression === undefined) {
    throw new Error(`package-lock.json has no license for name=${name}`);
  }
  return expression.split(/[() ]/).includes('MIT') ? 'MIT' : expression;
}

function readPackageNotice(directory: string): string {
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory))
    .sort()
    .find(name => LICENSE_FILE_NAME.test(name));
  return fileName ? readCopyrightNotice(path.join(directory, fileName)) : '';
}

function readCopyrightNotice(relativePath: string): string {
  const lines = readText(relativePath).match(COPYRIGHT_LINE) ?? [];
  return lines.map(line => line.trim()).join('\n');
}

function readText(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}
