// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {RESOURCES} from '../../locales/resources';
import type {Language} from '../../types/identifiers';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, not as HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
