import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallow} from 'zustand/shallow';
import {useShowSnackbar} from '../../components/Snackbar';
import {useDeleteCheckIns} from '../../hooks/useDeleteCheckIns';
import {useSaveCheckIn} from '../../hooks/useSaveCheckIn';
import {upsertById} from '../../lib/arrays';
import {
  createCheckInForm,
  hasSameSchedule,
  parseCheckInForm,
  toCheckInForm,
  type CheckInForm,
  type CheckInFormError,
  type CheckInFormResult,
} from '../../lib/checkIns/checkInForm';
import {
  getCurrentOccurrence,
  setOccurrenceDone,
} from '../../lib/checkIns/occurrences';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import type {StackParamList} from '../../navigation/routes';
import type {CheckIn} from '../../types/checkIn';
import {MAX_CHECK_IN_COUNT} from '../../types/inputLimits';

interface CheckInEditor {
  /** Undefined for a new check-in. */
  original: CheckIn | undefined;
  form: CheckInForm;
  /** Empty until the first attempt to save. */
  errors: CheckInFormError[];
  hasChanges: boolean;
  isRescheduled: boolean;
  isAtLimit: boolean;
  isFinished: boolean;
  updateForm(changes: Partial<CheckInForm>): void;
  submitForm(): void;
  /** Also saves the form. */
  markDone(): void;
  deleteCheckIn(): void;
}

/** `onRefused` receives the topmost error of an attempt to save. */
export function useCheckInEditor(
  params: StackParamList['CheckInEditor'],
  onRefused: (error: CheckInFormError) => void,
): CheckInEditor {
  const {t} = useTranslation();
  const {clock, device} = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const saveCheckIn = useSaveCheckIn();
  const deleteCheckIns = useDeleteCheckIns();
  const checkIns = useCollection('checkIns');
  const drafts = useCollection('drafts');

  const [id] = useState(() => params.checkInId ?? device.createUuid());
  const [original] = useState(() => checkIns.find(other => other.id === id));
  const [initialForm] = useState(() =>
    original
      ? toCheckInForm(original, clock.getNow())
      : createCheckInForm(params, clock.getNow()),
  );
  const [form, setForm] = useState(initialForm);
  const [errors, setErrors] = useState<CheckInFormError[]>([]);
  const [isFinished, setIsFinished] = useState(false);

  function parseForm(value: CheckInForm): CheckInFormResult {
    return parseCheckInForm(value, {id, original, drafts, now: clock.getNow()});
  }

  function validateForm(): CheckIn | null {
    const result = parseForm(form);
    setErrors(result.errors);
    if (result.errors[0]) {
      onRefused(result.errors[0]);
    }
    return result.checkIn;
  }

  function updateForm(changes: Partial<CheckInForm>): void {
    const nextForm = {...form, ...changes};
    setForm(nextForm);
    if (errors.length > 0) {
      setErrors(parseForm(nextForm).errors);
    }
  }

  function submitForm(): void {
    const checkIn = validateForm();
    if (checkIn && !isFinished) {
      saveCheckIn(checkIn);
      setIsFinished(true);
    }
  }

  function markDone(): void {
    const checkIn = validateForm();
    if (checkIn) {
      const occurrence = getCurrentOccurrence(checkIn, clock.getNow());
      stores.checkIns.updateValue(stored =>
        upsertById(stored, setOccurrenceDone(occurrence, true)),
      );
      showSnackbar({text: t('plan.checkIn.markedDone')});
      setIsFinished(true);
    }
  }

  function deleteCheckIn(): void {
    if (original) {
      deleteCheckIns([original]);
      setIsFinished(true);
    }
  }

  return {
    original,
    form,
    errors,
    hasChanges: !shallow(form, initialForm),
    isRescheduled: !hasSameSchedule(form, initialForm),
    isAtLimit:
      !original && !isFinished && checkIns.length >= MAX_CHECK_IN_COUNT,
    isFinished,
    updateForm,
    submitForm,
    markDone,
    deleteCheckIn,
  };
}
