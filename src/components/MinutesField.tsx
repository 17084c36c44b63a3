import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsCompactScreen} from '../hooks/useIsCompactScreen';
import {createRange} from '../lib/arrays';
import {CARD_PADDING, COMPACT_FONT_SCALE, GAP, RADIUS} from '../styles/tokens';
import type {MinuteRange} from '../types/inputLimits';
import {BrandSurface} from './BrandSurface';
import {Chip} from './Chip';
import {IconButton} from './IconButton';
import {PickerSheet} from './PickerSheet';
import {ProgressRing} from './ProgressRing';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {WheelPicker} from './WheelPicker';

interface MinutesFieldProps {
  /** Titles the picker sheet and names the controls for screen readers. */
  label: string;
  value: number;
  range: MinuteRange;
  /** The plus and minus buttons move to the next multiple of it. */
  step: number;
  /** Those outside `range` are left out. */
  presets: readonly number[];
  /** `ring` draws the number in a ring on the brand gradient. */
  variant?: 'plain' | 'ring';
  onChange(value: number): void;
}

/** A large number that opens a picker, with steppers and presets as shortcuts. */
export function MinutesField({
  label,
  value,
  range,
  step,
  presets,
  variant = 'plain',
  onChange,
}: MinutesFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatMinutes = (minutes: number): string =>
    t('common.minutesShort', {minutes});

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={faMinus}
        label={t('common.decrease', {label})}
        disabled={value <= range.min}
        onPress={() =>
          onChange(Math.max(range.min, (Math.ceil(value / step) - 1) * step))
        }
      />
      <Touchable
        aria-label={t('common.labelledValue', {
          label,
          value: formatMinutes(value),
        })}
        onPress={() => setIsPickerOpen(true)}>
        {variant === 'ring' ? (
          <RingValue value={value} max={range.max} />
        ) : (
          <PlainValue value={value} />
        )}
      </Touchable>
      <IconButton
        icon={faPlus}
        label={t('common.increase', {label})}
        disabled={value >= range.max}
        onPress={() =>
          onChange(Math.min(range.max, (Math.floor(value / step) + 1) * step))
        }
      />
    </View>
  );

  return (
    <View style={styles.field}>
      {variant === 'ring' ? (
        <BrandSurface style={styles.ringCard}>{stepper}</BrandSurface>
      ) : (
        stepper
      )}
      <View role="radiogroup" style={styles.presets}>
        {presets
          .filter(preset => preset >= range.min && preset <= range.max)
          .map(preset => (
            <Chip
              key={preset}
              role="radio"
              label={
                variant === 'ring' ? formatMinutes(preset) : String(preset)
              }
              accessibilityLabel={formatMinutes(preset)}
              selected={preset === value}
              onPress={() => onChange(preset)}
              style={styles.preset}
            />
          ))}
      </View>
      {isPickerOpen && (
        <PickerSheet title={label} onClose={() => setIsPickerOpen(false)}>
          <WheelPicker
            label={label}
            options={createRange(range.min, range.max).map(minutes => ({
              value: minutes,
              label: formatMinutes(minutes),
            }))}
            value={value}
            onChange={onChange}
          />
        </PickerSheet>
      )}
    </View>
  );
}

function PlainValue({value}: {value: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.plainValue}>
      <Text variant="numeral">{value}</Text>
      <Text color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common.minuteUnitShort')}
      </Text>
    </View>
  );
}

function RingValue({value, max}: {value: number; max: number}): ReactNode {
  const {t} = useTranslation();
  const size = useIsCompactScreen() ? 140 : 188;
  return (
    <ProgressRing progress={value / max} size={size} strokeWidth={12}>
      <Text variant="numeral" allowFontScaling={false}>
        {value}
      </Text>
      <Text color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common.minuteUnit')}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  field: {gap: GAP},
  ringCard: {
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 8,
    paddingVertical: CARD_PADDING * 1.5,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  plainValue: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 4,
    minWidth: 124,
  },
  presets: {flexDirection: 'row', gap: 8},
  preset: {flex: 1, paddingHorizontal: 0},
});
