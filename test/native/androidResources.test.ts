import {readdirSync, readFileSync} from 'node:fs';

const MAIN_DIRECTORY = 'android/app/src/main';

function findNames(pattern) {
  return readdirSync(MAIN_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.xml'))
    .map(path => readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8'))
    .flatMap(xml => [...xml.matchAll(pattern)])
    .map(([, name]) => name);
}

// The build does not fail when a library defines a color of the same name.
test('the app defines every color that it uses', () => {
  const definedNames = findNames(/<color name="(\w+)"/g);

  const usedNames = findNames(/@color\/(\w+)/g);

  expect(usedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});
