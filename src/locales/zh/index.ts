import type {en} from '../en';
import type {Translation} from '../translation';
import {backup} from './backup';
import {common} from './common';
import {home} from './home';
import {launch} from './launch';
import {legal} from './legal';
import {limits} from './limits';
import {onboarding} from './onboarding';
import {picker} from './picker';
import {plan} from './plan';
import {pro} from './pro';
import {profiles} from './profiles';
import {protection} from './protection';
import {routines} from './routines';
import {rules} from './rules';
import {session} from './session';
import {settings} from './settings';
import {stats} from './stats';
import {strict} from './strict';
import {theme} from './theme';

export const zh: Translation<typeof en> = {
  backup,
  common,
  home,
  launch,
  legal,
  limits,
  onboarding,
  picker,
  plan,
  pro,
  profiles,
  protection,
  routines,
  rules,
  session,
  settings,
  stats,
  strict,
  theme,
};
