import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FieldError} from '../../components/FieldError';
import {IconButton} from '../../components/IconButton';
import {PendingChangeNotice} from '../../components/PendingChangeNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useFieldScroll} from '../../hooks/useFieldScroll';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {useTargetOptions} from '../../hooks/useTargetOptions';
import {validateRoutine} from '../../lib/routines/validateRoutine';
import type {RouteProps} from '../../navigation/routes';
import {ROUTINE_ICONS} from '../../styles/routineIcons';
import {GAP} from '../../styles/tokens';
import {MAX_LABEL_LENGTH} from '../../types/inputLimits';
import {ROUTINE_KINDS} from '../../types/routine';
import {TargetField} from './TargetField';
import {TimeRangeField} from './TimeRangeField';
import {useRoutineForm} from './useRoutineForm';
import {WeekdayField} from './WeekdayField';

/** From top to bottom. */
const VALIDATED_FIELDS = [
  'name',
  'endTime',
  'weekdays',
  'platformIds',
] as const;
type ValidatedField = (typeof VALIDATED_FIELDS)[number];

export function RoutineEditorScreen({
  route,
}: RouteProps<'RoutineEditor'>): ReactNode {
  const {routineId} = route.params;
  const {t} = useTranslation();
  const {saveRoutine, deleteRoutine} = useStrictModeActions();
  const targetOptions = useTargetOptions();
  const {initialRoutine, routine, hasChanges, updateFields} =
    useRoutineForm(routineId);
  const {scrollRef, trackLayout, revealField} =
    useFieldScroll<ValidatedField>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const trimmedRoutine = {...routine, name: routine.name.trim()};
  const errors = validateRoutine(trimmedRoutine, targetOptions);

  /** A wrong value is reported at once, and a missing one after Save. */
  function getErrorMessage(field: ValidatedField): string | null {
    const error = errors[field];
    const isShown = isSubmitted || error === 'tooLong' || error === 'sameTime';
    return error && isShown
      ? t(`routines.errors.${error}`, {max: MAX_LABEL_LENGTH})
      : null;
  }

  function handleSave(): void {
    const invalidField = VALIDATED_FIELDS.find(field => errors[field]);
    if (invalidField) {
      setIsSubmitted(true);
      revealField(invalidField);
      return;
    }
    saveRoutine(trimmedRoutine);
    setIsFinished(true);
  }

  function handleDelete(): void {
    deleteRoutine(routine.id);
    setIsConfirmingDelete(false);
    setIsFinished(true);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(routineId ? 'routines.edit' : 'routines.create')}
          exit="close"
          trailing={
            routineId ? (
              <IconButton
                icon={faTrash}
                label={t('routines.delete.action')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            ) : null
          }
        />
      }
      footer={<Button label={t('routines.save')} onPress={handleSave} />}>
      <PendingChangeNotice
        kind="routine"
        recordId={routine.id}
        name={initialRoutine.name}
      />
      <SegmentedControl
        label={t('routines.kind')}
        options={ROUTINE_KINDS.map(kind => ({
          value: kind,
          label: t(`routines.kinds.${kind}.label`),
          icon: ROUTINE_ICONS[kind],
        }))}
        value={routine.kind}
        onChange={kind => updateFields({kind})}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t(`routines.kinds.${routine.kind}.description`)}
      </Text>
      <View onLayout={trackLayout('name')}>
        <TextField
          label={t('routines.name')}
          value={routine.name}
          error={getErrorMessage('name')}
          enterKeyHint="done"
          onChangeText={name => updateFields({name})}
        />
      </View>
      <View onLayout={trackLayout('endTime')} style={styles.field}>
        <TimeRangeField times={routine} onChange={updateFields} />
        <FieldError message={getErrorMessage('endTime')} />
      </View>
      <View onLayout={trackLayout('weekdays')} style={styles.field}>
        <WeekdayField
          value={routine.weekdays}
          onChange={weekdays => updateFields({weekdays})}
        />
        <FieldError message={getErrorMessage('weekdays')} />
      </View>
      <View onLayout={trackLayout('platformIds')} style={styles.field}>
        <TargetField
          options={targetOptions}
          value={routine}
          onChange={updateFields}
        />
        <FieldError message={getErrorMessage('platformIds')} />
      </View>
      {isConfirmingDelete && (
        <ConfirmDialog
          destructive
          title={t('routines.delete.title', {name: initialRoutine.name})}
          message={t('routines.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {gap: GAP},
});
