import {LANGUAGES, type Language} from '../../types/identifiers';

function findLanguage(languageTag: string): Language | undefined {
  const languageCode = languageTag.split('-')[0]?.toLowerCase();
  return LANGUAGES.find(language => language === languageCode);
}

/** `system` selects the device's first supported language, or English. */
export function resolveLanguage(
  setting: Language | 'system',
  deviceTags: readonly string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceTags.map(findLanguage).find(Boolean) ?? 'en';
}

/** Prefers the device's tag for `language`, so that dates keep their regional form. */
export function resolveLocaleTag(
  language: Language,
  deviceTags: readonly string[],
): string {
  // A Traditional Chinese tag would mix two scripts on one screen.
  if (language === 'zh') {
    return 'zh-Hans';
  }
  return deviceTags.find(tag => findLanguage(tag) === language) ?? language;
}
