import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faStopwatch} from '@fortawesome/free-solid-svg-icons/faStopwatch';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type {Purpose} from '../types/identifiers';

export const PURPOSE_ICONS: Record<Purpose, IconDefinition> = {
  search: faMagnifyingGlass,
  timedBrowse: faStopwatch,
  following: faUserGroup,
  messages: faComment,
  notifications: faBell,
  post: faPen,
  profile: faUser,
};
