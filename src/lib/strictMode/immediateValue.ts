import type {CustomRule} from '../../types/customRule';
import type {
  AppLimits,
  Change,
  ChangeKind,
  ChangeValue,
  PlatformLimits,
} from '../../types/pendingChange';
import {clampLimits} from '../limits/platformLimits';
import {tightenRoutine} from './tightenRoutine';

/** Returns `requested` without the parts that loosen `current`, in the same key order. */
type Tighten<Value> = (current: Value, requested: Value) => Value;

function tightenPlatformLimits(
  current: PlatformLimits,
  requested: PlatformLimits,
): PlatformLimits {
  const dailyLimitMin = Math.min(
    current.dailyLimitMin,
    requested.dailyLimitMin,
  );
  return {...requested, ...clampLimits({...requested, dailyLimitMin})};
}

function tightenAppLimits(current: AppLimits, requested: AppLimits): AppLimits {
  return {
    ...requested,
    enabled: true,
    dailyLimitMin: Math.min(current.dailyLimitMin, requested.dailyLimitMin),
  };
}

/** Selectors cannot be compared, so only a parent path is known to block more. */
function tightenCustomRule(
  current: CustomRule,
  requested: CustomRule,
): CustomRule {
  const isParentPath =
    requested.kind === 'pathPrefix' &&
    current.pattern.startsWith(`${requested.pattern}/`);
  const coversCurrent =
    requested.platformId === current.platformId &&
    requested.kind === current.kind &&
    (requested.pattern === current.pattern || isParentPath);
  return coversCurrent ? {...requested, enabled: true} : current;
}

/** Extends `tighten` to a record that can be absent, disabled or deleted. */
function allowAbsentRecord<Value extends {enabled: boolean}>(
  tighten: Tighten<Value>,
): Tighten<Value | null> {
  return (current, requested) => {
    // An absent or disabled record restricts nothing, so no change loosens it.
    if (!current?.enabled) {
      return requested;
    }
    return requested ? tighten(current, requested) : current;
  };
}

const TIGHTEN_BY_KIND: {[Kind in ChangeKind]: Tighten<ChangeValue<Kind>>} = {
  platformLimits: tightenPlatformLimits,
  routine: allowAbsentRecord(tightenRoutine),
  customRule: allowAbsentRecord(tightenCustomRule),
  protectedApp: allowAbsentRecord(tightenAppLimits),
  strictMode: (current, requested) => current || requested,
};

/** Returns the part of `change` that strict mode applies at once. */
export function getImmediateValue<Kind extends ChangeKind>(
  change: Change<Kind>,
  current: ChangeValue<Kind>,
): ChangeValue<Kind> {
  return TIGHTEN_BY_KIND[change.kind](current, change.value);
}

export function isLoosening<Kind extends ChangeKind>(
  change: Change<Kind>,
  current: ChangeValue<Kind>,
): boolean {
  const immediateValue = getImmediateValue(change, current);
  return JSON.stringify(immediateValue) !== JSON.stringify(change.value);
}
