import type {CheckIn} from '../src/types/checkIn';
import type {CustomRule} from '../src/types/customRule';
import type {Draft} from '../src/types/draft';
import type {Entitlement} from '../src/types/entitlement';
import type {Platform} from '../src/types/platform';
import type {Profile} from '../src/types/profile';
import type {ProtectedApp} from '../src/types/protectedApp';
import type {Routine} from '../src/types/routine';
import type {Session} from '../src/types/session';
import {DEFAULT_SETTINGS, type Settings} from '../src/types/settings';
import type {UsageDay} from '../src/types/usage';

/** Monday, 11 January 2027, 10:00 local time. */
export const NOW = new Date(2027, 0, 11, 10, 0);
export const TODAY = '2027-01-11';

function defineBuilder<T>(defaults: T): (overrides?: Partial<T>) => T {
  return overrides => ({...defaults, ...overrides});
}

export const buildSettings = defineBuilder<Settings>({
  ...DEFAULT_SETTINGS,
  onboarded: true,
});

export const buildPlatform = defineBuilder<Platform>({
  id: 'youtube',
  enabled: true,
  dailyLimitMin: 30,
  defaultSessionMin: 10,
  order: 0,
});

export const buildUsageDay = defineBuilder<UsageDay>({
  date: TODAY,
  targetId: 'youtube',
  secondsUsed: 0,
  blockedCount: 0,
  interceptCount: 0,
});

export const buildSession = defineBuilder<Session>({
  id: 'session-1',
  platformId: 'youtube',
  profileId: null,
  purpose: 'search',
  startedAt: NOW.toISOString(),
  plannedMin: 10,
  extended: false,
  endedAt: NOW.toISOString(),
  endReason: 'user',
  secondsUsed: 0,
  blockedCount: 0,
});

export const buildProfile = defineBuilder<Profile>({
  id: 'profile-1',
  platformId: 'instagram',
  label: 'Personal',
  containerId: 'container-1',
  signedIn: true,
  handle: null,
  createdAt: NOW.toISOString(),
  lastUsedAt: null,
});

/** Active at NOW. */
export const buildRoutine = defineBuilder<Routine>({
  id: 'routine-1',
  name: 'Deep work',
  kind: 'focus',
  weekdays: [1],
  startTime: '09:00',
  endTime: '12:00',
  platformIds: ['instagram'],
  protectedAppIds: [],
  enabled: true,
});

export const buildProtectedApp = defineBuilder<ProtectedApp>({
  packageName: 'com.instagram.android',
  label: 'Instagram',
  enabled: true,
  graceUntil: null,
  dailyLimitMin: 30,
});

export const buildDraft = defineBuilder<Draft>({
  id: 'draft-1',
  platformId: null,
  text: 'Market day',
  createdAt: NOW.toISOString(),
  updatedAt: NOW.toISOString(),
});

export const buildCheckIn = defineBuilder<CheckIn>({
  id: 'check-in-1',
  at: new Date(2027, 0, 11, 18, 30).toISOString(),
  note: null,
  draftId: null,
  repeat: 'none',
  done: false,
});

export const buildCustomRule = defineBuilder<CustomRule>({
  id: 'rule-1',
  platformId: 'youtube',
  kind: 'pathPrefix',
  pattern: '/feed/history',
  enabled: true,
});

/** Grants Pro at NOW. */
export const buildEntitlement = defineBuilder<Entitlement>({
  pro: true,
  productId: 'errand_pro_monthly',
  expiresAt: '2027-02-11T10:00:00.000Z',
  lastVerifiedAt: NOW.toISOString(),
});

export const ONBOARDED_DATA = {
  settings: buildSettings(),
  platforms: [buildPlatform(), buildPlatform({id: 'instagram', order: 1})],
};
