import type {Language} from '../../types/identifiers';

const {PluralRules} = Intl;

/** Loads the module in a runtime without Intl.PluralRules, like Hermes. */
function createTranslator(language: Language) {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  const {createI18n} =
    jest.requireActual<typeof import('./createI18n')>('./createI18n');
  return createI18n(language).t;
}

afterEach(() => {
  Object.assign(Intl, {PluralRules});
});

test.each([
  ['en', 1, 'Extend by 1 minute'],
  ['en', 5, 'Extend by 5 minutes'],
  ['ko', 1, '1분 연장'],
  ['ko', 5, '5분 연장'],
  ['zh', 1, '延长 1 分钟'],
  ['zh', 5, '延长 5 分钟'],
] as const)(
  'selects the %s plural form for %i',
  (language, count, expected) => {
    const t = createTranslator(language);

    expect(t('session.extendByMinutes', {count})).toBe(expected);
  },
);

test.each([
  ['en', 1, '1st time'],
  ['en', 3, '3rd time'],
  ['en', 11, '11th time'],
  ['en', 22, '22nd time'],
  ['ko', 1, '1번째'],
  ['zh', 2, '第 2 次'],
] as const)(
  'selects the %s ordinal form for %i',
  (language, count, expected) => {
    const t = createTranslator(language);

    expect(
      t('protection.intercept.summary', {count, ordinal: true, duration: ''}),
    ).toContain(expected);
  },
);

test('groups the digits of a formatted number', () => {
  const t = createTranslator('ko');

  expect(t('plan.draft.counter', {length: 15, max: 2200})).toBe('15 / 2,200');
});

test.each(['<b>R&D</b>', '{{name}}', '$t(common.save)', '$&'])(
  'interpolates %s as plain text',
  name => {
    const t = createTranslator('en');

    expect(t('routines.delete.title', {name})).toBe(`Delete ${name}?`);
  },
);
