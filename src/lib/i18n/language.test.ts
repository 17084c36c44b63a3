import {resolveLanguage, resolveLocaleTag} from './language';

describe('resolveLanguage', () => {
  test.each([
    ['en-GB', 'en'],
    ['ko-KR', 'ko'],
    ['KO', 'ko'],
    ['zh-Hans-CN', 'zh'],
    ['zh-Hant-TW', 'zh'],
  ])('resolves the device tag %s to %s', (deviceTag, expected) => {
    expect(resolveLanguage('system', [deviceTag])).toBe(expected);
  });

  test('selects the first supported device language', () => {
    expect(resolveLanguage('system', ['fr-FR', 'ko-KR', 'en-US'])).toBe('ko');
  });

  test.each(['fr-FR', 'kok-IN'])('falls back to English for %s', deviceTag => {
    expect(resolveLanguage('system', [deviceTag])).toBe('en');
  });

  test('prefers the setting to the device language', () => {
    expect(resolveLanguage('zh', ['ko-KR'])).toBe('zh');
  });
});

describe('resolveLocaleTag', () => {
  test('keeps the region of a matching device tag', () => {
    expect(resolveLocaleTag('en', ['ko-KR', 'en-GB'])).toBe('en-GB');
  });

  test('returns the language when no device tag matches', () => {
    expect(resolveLocaleTag('ko', ['en-US'])).toBe('ko');
  });

  test('selects the Simplified script on a Traditional Chinese device', () => {
    expect(resolveLocaleTag('zh', ['zh-Hant-TW'])).toBe('zh-Hans');
  });
});
