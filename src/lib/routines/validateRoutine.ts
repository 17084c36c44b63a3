import {routineSchema, type Routine} from '../../types/routine';
import type {TargetOption} from './targets';

/** The issue messages of `routineSchema`. */
export type RoutineError =
  'required' | 'tooLong' | 'sameTime' | 'noWeekday' | 'noTarget';

export type RoutineErrors = Partial<Record<keyof Routine, RoutineError>>;

/** Only the targets among `options` count: the user cannot see the others. */
export function validateRoutine(
  routine: Routine,
  options: readonly TargetOption[],
): RoutineErrors {
  const isOption = (id: string): boolean =>
    options.some(option => option.id === id);
  const {error} = routineSchema.safeParse({
    ...routine,
    platformIds: routine.platformIds.filter(isOption),
    protectedAppIds: routine.protectedAppIds.filter(isOption),
  });
  const issues = error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({path, message}) => [path[0], message]),
  );
}
