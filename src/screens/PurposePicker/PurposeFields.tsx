import {faAt} from '@fortawesome/free-solid-svg-icons/faAt';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../components/FieldError';
import {MinutesField} from '../../components/MinutesField';
import {TextField} from '../../components/TextField';
import type {Capability} from '../../lib/config/appConfig';
import {MAX_HANDLE_LENGTH} from '../../lib/config/handles';
import {getRequiredInput} from '../../lib/config/startUrl';
import {GAP} from '../../styles/tokens';
import {
  MAX_PINS_PER_PLATFORM,
  MAX_QUERY_LENGTH,
  TIMED_BROWSE_RANGE,
} from '../../types/inputLimits';
import {CreatorFields} from './CreatorFields';
import type {PickerForm} from './usePickerForm';

const BROWSE_PRESETS_MIN = [2, 5, 10, 15, 20];

interface PurposeFieldsProps {
  capability: Capability;
  form: PickerForm;
}

/** What the selected purpose asks for, if anything. */
export function PurposeFields({
  capability,
  form,
}: PurposeFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {purpose} = capability;
  const requiredInput = getRequiredInput(
    capability,
    form.getProfile(capability) !== null,
  );
  const error =
    form.error &&
    t(`picker.errors.${form.error}`, {
      platform: form.platform.name,
      maxQueryLength: MAX_QUERY_LENGTH,
      maxHandleLength: MAX_HANDLE_LENGTH,
      maxPinCount: MAX_PINS_PER_PLATFORM,
    });

  if (purpose === 'following') {
    return (
      <View style={styles.fields}>
        <CreatorFields capability={capability} form={form} error={error} />
      </View>
    );
  }
  if (requiredInput === 'none' && purpose !== 'timedBrowse' && !error) {
    return null;
  }

  const isOwnHandle = requiredInput === 'ownHandle';
  const queryLabel = t(
    purpose === 'search' ? 'picker.fields.search' : 'picker.fields.topic',
  );
  const label = isOwnHandle ? t('picker.fields.ownHandle') : queryLabel;
  return (
    <View style={styles.fields}>
      {purpose === 'timedBrowse' && (
        <MinutesField
          label={t('picker.duration')}
          value={form.values.browseMin}
          range={TIMED_BROWSE_RANGE}
          step={1}
          presets={BROWSE_PRESETS_MIN}
          onChange={browseMin => form.setValues({browseMin})}
        />
      )}
      {requiredInput === 'none' ? (
        <FieldError message={error} />
      ) : (
        <TextField
          variant="inset"
          icon={isOwnHandle ? faAt : faMagnifyingGlass}
          label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={!isOwnHandle}
          enterKeyHint={isOwnHandle ? 'done' : 'search'}
          value={form.getText(capability)}
          error={error}
          onChangeText={text =>
            form.setValues(isOwnHandle ? {ownHandle: text} : {query: text})
          }
          onSubmitEditing={() => form.submitForm(capability)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: GAP, paddingTop: 2, paddingBottom: GAP},
});
