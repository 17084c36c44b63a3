import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextField} from '../../components/TextField';
import {useFieldScroll} from '../../hooks/useFieldScroll';
import type {CheckInFormError} from '../../lib/checkIns/checkInForm';
import type {RouteProps} from '../../navigation/routes';
import {GAP} from '../../styles/tokens';
import {REPEATS} from '../../types/identifiers';
import {MAX_CHECK_IN_COUNT, MAX_NOTE_LENGTH} from '../../types/inputLimits';
import {DateTimeField} from './DateTimeField';
import {LinkedDraftField} from './LinkedDraftField';
import {OccurrenceBanner} from './OccurrenceBanner';
import {useCheckInEditor} from './useCheckInEditor';

export function CheckInEditorScreen({
  route,
}: RouteProps<'CheckInEditor'>): ReactNode {
  const {t} = useTranslation();
  const {scrollRef, trackLayout, revealField} =
    useFieldScroll<CheckInFormError>();
  const editor = useCheckInEditor(route.params, revealField);
  const {original, form, errors, updateForm} = editor;

  const header = (
    <ScreenHeader
      exit="close"
      title={t(original ? 'plan.checkIn.title' : 'plan.checkIn.newTitle')}
      trailing={
        original && (
          <IconButton
            icon={faTrash}
            label={t('plan.checkIn.delete')}
            onPress={editor.deleteCheckIn}
          />
        )
      }
    />
  );
  const footer = (
    <Button
      label={t('plan.checkIn.save')}
      disabled={editor.isAtLimit}
      onPress={editor.submitForm}
    />
  );
  return (
    <Screen scrollRef={scrollRef} header={header} footer={footer}>
      {editor.isAtLimit && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={t('plan.checkIn.limitTitle', {max: MAX_CHECK_IN_COUNT})}
          message={t('plan.checkIn.limitMessage')}
        />
      )}
      {original && !editor.isRescheduled && (
        <OccurrenceBanner checkIn={original} onMarkDone={editor.markDone} />
      )}
      <View onLayout={trackLayout('timeNotInFuture')} style={styles.field}>
        <DateTimeField
          date={form.date}
          time={form.time}
          error={
            errors.includes('timeNotInFuture')
              ? t('plan.checkIn.timeNotInFuture')
              : null
          }
          onChange={updateForm}
        />
      </View>
      <SegmentedControl
        label={t('plan.checkIn.repeat')}
        options={REPEATS.map(value => ({
          value,
          label: t(`plan.repeats.${value}`),
        }))}
        value={form.repeat}
        onChange={repeat => updateForm({repeat})}
      />
      <View onLayout={trackLayout('noteTooLong')}>
        <TextField
          multiline
          label={t('plan.checkIn.note')}
          placeholder={t('plan.checkIn.notePlaceholder')}
          value={form.note}
          error={
            errors.includes('noteTooLong')
              ? t('common.tooLong', {max: MAX_NOTE_LENGTH})
              : null
          }
          onChangeText={note => updateForm({note})}
        />
      </View>
      <LinkedDraftField
        draftId={form.draftId}
        onChange={draftId => updateForm({draftId})}
      />
      <DiscardGuard
        hasChanges={editor.hasChanges}
        isFinished={editor.isFinished}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {gap: GAP},
});
