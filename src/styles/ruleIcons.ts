import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import type {CustomRule} from '../types/customRule';

export const RULE_ICONS: Record<CustomRule['kind'], IconDefinition> = {
  pathPrefix: faBan,
  cssSelector: faEyeSlash,
};
