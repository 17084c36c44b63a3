import type {Routine, RoutineKind} from '../../types/routine';

type Schedule = Pick<Routine, 'weekdays' | 'startTime' | 'endTime'>;

export const TEMPLATE_SCHEDULES: Record<RoutineKind, Schedule> = {
  focus: {weekdays: [1, 2, 3, 4, 5], startTime: '09:00', endTime: '12:00'},
  sleep: {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '22:00',
    endTime: '06:00',
  },
};

/** The result has no targets yet. */
export function createRoutineFromTemplate(
  fields: Pick<Routine, 'id' | 'name' | 'kind'>,
): Routine {
  return {
    ...fields,
    ...TEMPLATE_SCHEDULES[fields.kind],
    platformIds: [],
    protectedAppIds: [],
    enabled: true,
  };
}
