import {Picker} from '@react-native-picker/picker';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {FONT_FAMILY} from '../styles/typography';

interface WheelPickerProps {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: number; label: string}[];
  value: number;
  onChange(value: number): void;
}

/** A wheel on iOS and a dropdown on Android. Several share a row equally. */
export function WheelPicker({
  label,
  options,
  value,
  onChange,
}: WheelPickerProps): ReactNode {
  const {colors} = useTheme();
  const textStyle = {
    ...styles.text,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
  };
  return (
    <View style={[styles.container, {backgroundColor: colors.surfaceVariant}]}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={String(value)}
        onValueChange={selectedValue => onChange(Number(selectedValue))}
        dropdownIconColor={colors.onSurfaceVariant}
        itemStyle={textStyle}
        style={[styles.picker, textStyle]}>
        {options.map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={String(option.value)}
            style={textStyle}
          />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  picker: {minHeight: 56, borderWidth: 0},
  text: {fontFamily: FONT_FAMILY.semiBold, fontSize: 18, textAlign: 'center'},
});
