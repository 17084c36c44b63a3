import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useTheme} from '../styles/theme';
import {CARD_PADDING, RADIUS} from '../styles/tokens';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {Text} from './Text';

const FIELD_HEIGHT = 52;

interface TextFieldProps extends Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'inputMode'
  | 'enterKeyHint'
  | 'multiline'
> {
  label: string;
  /** `inset` is a tinted field inside a card, whose label only screen readers get. */
  variant?: 'labelled' | 'inset';
  icon?: IconDefinition;
  error?: string | null;
}

/** Has no `maxLength`, which would cut pasted text: pass an `error` instead. */
export function TextField({
  label,
  variant = 'labelled',
  icon,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors, dark} = useTheme();
  const isInset = variant === 'inset';
  return (
    <View style={styles.field}>
      {!isInset && (
        <Text variant="label" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          error={Boolean(error)}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          outlineColor={isInset ? colors.surfaceVariant : colors.outlineVariant}
          outlineStyle={styles.outline}
          contentStyle={icon && styles.afterIcon}
          style={[
            !inputProps.multiline && styles.singleLine,
            {backgroundColor: isInset ? colors.surfaceVariant : colors.surface},
          ]}
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={14} color="onSurfaceVariant" />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 8},
  singleLine: {height: FIELD_HEIGHT},
  outline: {borderRadius: RADIUS.control},
  afterIcon: {marginLeft: 24},
  icon: {
    position: 'absolute',
    left: CARD_PADDING,
    height: FIELD_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
