import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../components/FieldError';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useShowSnackbar} from '../../components/Snackbar';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import type {Capability} from '../../lib/config/appConfig';
import {formatHandle} from '../../lib/config/handles';
import {parsePin} from '../../lib/pins/pins';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import type {Pin} from '../../types/pin';
import type {PickerForm} from './usePickerForm';

interface CreatorFieldsProps {
  capability: Capability;
  form: PickerForm;
  error: string | null;
}

/** Under Following: a field for one account, and the pinned accounts. */
export function CreatorFields({
  capability,
  form,
  error,
}: CreatorFieldsProps): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const pins = useCollection('pins').filter(
    ({platformId}) => platformId === form.platform.id,
  );

  /** Returns whether the pin was added. */
  function addPin(text: string): boolean {
    const result = parsePin(text, form.platform, stores.pins.getValue());
    if ('error' in result) {
      form.setError(result.error);
      return false;
    }
    stores.pins.updateValue(allPins => [...allPins, result.pin]);
    return true;
  }

  function pinTypedAccount(): void {
    if (addPin(form.values.creator)) {
      form.setValues({creator: ''});
    }
  }

  function removePin(pin: Pin): void {
    stores.pins.updateValue(allPins => allPins.filter(other => other !== pin));
    showSnackbar({
      text: t('picker.pins.removed', {name: formatHandle(pin.handle)}),
      action: {label: t('common.undo'), onPress: () => addPin(pin.handle)},
    });
  }

  return (
    <>
      <View style={styles.entry}>
        <View style={styles.field}>
          <TextField
            variant="inset"
            label={t('picker.fields.creatorLabel')}
            placeholder={t('picker.fields.creator')}
            autoCapitalize="none"
            autoCorrect={false}
            value={form.values.creator}
            onChangeText={creator => form.setValues({creator})}
            onSubmitEditing={() => form.submitForm(capability)}
          />
        </View>
        <IconButton
          icon={faThumbtack}
          label={t('picker.pins.add')}
          onPress={pinTypedAccount}
        />
      </View>
      <FieldError message={error} />
      {pins.length === 0 ? (
        <Text variant="caption" color="onSurfaceVariant">
          {t('picker.pins.hint')}
        </Text>
      ) : (
        <View style={styles.pins}>
          {pins.map(pin => {
            const name = formatHandle(pin.handle);
            return (
              <ListRow
                key={pin.handle}
                title={name}
                numberOfLines={1}
                aria-label={t('picker.pins.open', {name})}
                leading={<IconTile icon={faThumbtack} tone="success" />}
                control={
                  <IconButton
                    variant="plain"
                    icon={faXmark}
                    label={t('picker.pins.remove', {name})}
                    onPress={() => removePin(pin)}
                  />
                }
                onPress={() => form.submitForm(capability, pin.handle)}
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', alignItems: 'center', gap: 8},
  field: {flex: 1},
  pins: {marginVertical: -8},
});
