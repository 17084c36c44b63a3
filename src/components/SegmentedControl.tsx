import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../styles/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TRACK_PADDING = 4;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconDefinition}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const {colors, dark} = useTheme();
  const selectedStyle = {
    backgroundColor: dark ? colors.chartBar : colors.surface,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}>
            {option.icon && <Icon icon={option.icon} size={13} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: 4,
    borderRadius: RADIUS.tile,
  },
  label: {flexShrink: 1},
});
