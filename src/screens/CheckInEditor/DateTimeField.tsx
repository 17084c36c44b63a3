import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {FieldError} from '../../components/FieldError';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {MonthCalendar} from '../../components/MonthCalendar';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TimePickerSheet} from '../../components/TimePickerSheet';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import type {CheckInForm} from '../../lib/checkIns/checkInForm';
import {getDayKey} from '../../lib/time/dayKey';
import {CARD_PADDING} from '../../styles/tokens';

type DateTime = Pick<CheckInForm, 'date' | 'time'>;

interface DateTimeFieldProps extends DateTime {
  error: string | null;
  onChange(changes: Partial<DateTime>): void;
}

export function DateTimeField({
  date,
  time,
  error,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatLongDate, formatWallTime} = useFormatter();
  const today = getDayKey(useNow());
  const [openSheet, setOpenSheet] = useState<keyof DateTime | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const dateText = formatLongDate(parseISO(date));

  function openDateSheet(): void {
    Keyboard.dismiss();
    setOpenSheet('date');
  }

  function selectDate(selectedDate: string): void {
    onChange({date: selectedDate});
    closeSheet();
  }

  return (
    <>
      <ListGroup>
        <Touchable
          aria-label={t('common.labelledValue', {
            label: t('plan.checkIn.time'),
            value: formatWallTime(time),
          })}
          onPress={() => setOpenSheet('time')}
          style={styles.time}>
          <Text variant="caption" color="onSurfaceVariant">
            {t('plan.checkIn.time')}
          </Text>
          <Text
            variant="numeral"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {formatWallTime(time)}
          </Text>
        </Touchable>
        <ListRow
          showsChevron
          aria-label={t('common.labelledValue', {
            label: t('plan.checkIn.date'),
            value: dateText,
          })}
          title={dateText}
          subtitle={date === today && t('common.today')}
          leading={<IconTile icon={faCalendarDays} />}
          onPress={openDateSheet}
        />
      </ListGroup>
      <FieldError message={error} />
      {openSheet === 'time' && (
        <TimePickerSheet
          title={t('plan.checkIn.time')}
          value={time}
          onChange={value => onChange({time: value})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <Sheet title={t('plan.checkIn.date')} onDismiss={closeSheet}>
          <MonthCalendar
            today={today}
            selectedDay={date}
            onSelect={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: {alignItems: 'center', paddingVertical: CARD_PADDING},
});
