import {LANGUAGES} from '../types/identifiers';
import {RESOURCES} from './resources';

const ENGLISH_ONLY_PLURAL_KEY = /_(one|two|few)$/;
/** An i18next variable, or a tag for the Trans component. */
const PLACEHOLDER = /\{\{.+?\}\}|<\/?[a-z]+\/?>/g;
/** These particles change form with the last sound of the preceding word. */
const VARIABLE_PARTICLE = /\}\}’?(은|는|이|가|을|를|과|와|으로|로)(?![가-힣])/;

/** Returns `[dotted key, text]` pairs. */
function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getKeys(entries: [string, string][]) {
  return entries.map(([key]) => key).sort();
}

function getPlaceholdersByKey(entries: [string, string][]) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort()]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const entries = listEntries(RESOURCES[language].translation);
    const englishEntries = listEntries(RESOURCES.en.translation).filter(
      ([key]) => !ENGLISH_ONLY_PLURAL_KEY.test(key),
    );

    test('has the same keys as English', () => {
      expect(getKeys(entries)).toEqual(getKeys(englishEntries));
    });

    test('has the same placeholders as English', () => {
      expect(getPlaceholdersByKey(entries)).toEqual(
        getPlaceholdersByKey(englishEntries),
      );
    });
  },
);

test.each(LANGUAGES)('%s has no empty text', language => {
  const entries = listEntries(RESOURCES[language].translation);

  expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no Korean particle depends on the value of a placeholder', () => {
  const entries = listEntries(RESOURCES.ko.translation);

  expect(entries.filter(([, text]) => VARIABLE_PARTICLE.test(text))).toEqual(
    [],
  );
});
