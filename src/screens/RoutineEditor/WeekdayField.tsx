import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../hooks/useFormatter';
import {toggleItem} from '../../lib/arrays';
import {MIN_TOUCH_SIZE, SCREEN_PADDING} from '../../styles/tokens';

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
        {weekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, isSingleRow ? 'narrow' : 'short')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            selected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday).sort())}
            style={isSingleRow ? styles.circle : styles.pill}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  singleRow: {flexDirection: 'row', justifyContent: 'space-between'},
  twoRows: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  circle: {width: MIN_TOUCH_SIZE, paddingHorizontal: 0},
  pill: {width: '22.5%', paddingHorizontal: 0},
});
