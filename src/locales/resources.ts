import type {Language} from '../types/identifiers';
import {en} from './en';
import {ko} from './ko';
import type {Translation} from './translation';
import {zh} from './zh';

export const RESOURCES: Record<
  Language,
  {translation: Translation<typeof en>}
> = {
  en: {translation: en},
  ko: {translation: ko},
  zh: {translation: zh},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}
