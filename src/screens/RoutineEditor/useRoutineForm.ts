import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePendingChange} from '../../hooks/usePendingChange';
import {createRoutineFromTemplate} from '../../lib/routines/templates';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection} from '../../lib/store/StoresContext';
import type {Routine} from '../../types/routine';

interface RoutineForm {
  /** The routine before the edits. */
  initialRoutine: Routine;
  routine: Routine;
  hasChanges: boolean;
  updateFields(fields: Partial<Routine>): void;
}

/**
 * The untouched fields of a new routine follow the template of its kind. Those
 * of a stored routine follow its pending change, so that saving keeps that
 * change; saving cancels only a pending deletion or switch-off.
 */
export function useRoutineForm(routineId: string | undefined): RoutineForm {
  const {t} = useTranslation();
  const {device} = useServices();
  const [id] = useState(() => routineId ?? device.createUuid());
  const [edits, setEdits] = useState<Partial<Routine>>({});
  const pending = usePendingChange({kind: 'routine', recordId: id});
  const current = useCollection('routines').find(routine => routine.id === id);
  // A deleted routine stays on screen while the editor closes.
  const [storedOnMount] = useState(current);
  const stored = current ?? storedOnMount;

  const kind = edits.kind ?? 'focus';
  const initialRoutine = stored
    ? {...(pending?.value ?? stored), enabled: stored.enabled}
    : createRoutineFromTemplate({
        id,
        name: t(`routines.kinds.${kind}.templateName`),
        kind,
      });
  const routine = {...initialRoutine, ...edits};

  return {
    initialRoutine,
    routine,
    hasChanges: JSON.stringify(routine) !== JSON.stringify(initialRoutine),
    updateFields: fields => setEdits(previous => ({...previous, ...fields})),
  };
}
