import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {toggleItem} from '../../lib/arrays';
import {useTheme} from '../../styles/theme';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_PADDING,
} from '../../styles/tokens';

const MIN_SINGLE_ROW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * SCREEN_PADDING;

interface WeekdayFieldProps {
  value: readonly number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayField({value, onChange}: WeekdayFieldProps): ReactNode {
  const {t} = useTranslation();
  const {weekdays, formatWeekday} = useFormatter();
  const isSingleRow = useSafeAreaFrame().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <>
      <SectionHeader title={t('routines.weekdays')} />
      <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
        {weekdays.map(weekday => {
          const props = {
            accessibilityLabel: formatWeekday(weekday, 'long'),
            selected: value.includes(weekday),
            onPress: () => onChange(toggleItem(value, weekday).sort()),
          };
          return isSingleRow ? (
            <WeekdayCircle
              key={weekday}
              label={formatWeekday(weekday, 'narrow')}
              {...props}
            />
          ) : (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              style={styles.pill}
              {...props}
            />
          );
        })}
      </View>
    </>
  );
}

interface WeekdayCircleProps {
  label: string;
  accessibilityLabel: string;
  selected: boolean;
  onPress(): void;
}

/** Is drawn smaller than its touch target, because seven targets fill the row. */
function WeekdayCircle({
  label,
  accessibilityLabel,
  selected,
  onPress,
}: WeekdayCircleProps): ReactNode {
  const {colors} = useTheme();
  const circleColors = selected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={selected}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.circle, circleColors]}>
        <Text
          variant="label"
          color={selected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  singleRow: {flexDirection: 'row', justifyContent: 'space-between'},
  twoRows: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  touchTarget: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2},
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  pill: {width: '22.5%', paddingHorizontal: 0},
});
