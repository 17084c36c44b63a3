import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import type {RoutineKind} from '../types/routine';

export const ROUTINE_ICONS: Record<RoutineKind, IconDefinition> = {
  focus: faBullseye,
  sleep: faMoon,
};
