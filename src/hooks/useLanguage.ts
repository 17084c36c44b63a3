import {useTranslation} from 'react-i18next';
import {resolveLanguage} from '../lib/i18n/language';
import type {Language} from '../types/identifiers';

/** The language in which the app is shown. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return resolveLanguage('system', [i18n.language]);
}
