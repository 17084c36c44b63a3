import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../hooks/useFormatter';
import {createRange} from '../lib/arrays';
import {parseWallTime, toWallTime} from '../lib/time/wallTime';
import {PickerSheet} from './PickerSheet';
import {WheelPicker} from './WheelPicker';

const MINUTE_OPTIONS = createRange(0, 59).map(value => ({
  value,
  label: String(value).padStart(2, '0'),
}));

interface TimePickerSheetProps {
  title: string;
  /** HH:mm */
  value: string;
  onChange(value: string): void;
  onClose(): void;
}

export function TimePickerSheet({
  title,
  value,
  onChange,
  onClose,
}: TimePickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatHour} = useFormatter();
  const time = parseWallTime(value);
  return (
    <PickerSheet title={title} onClose={onClose}>
      <WheelPicker
        label={t('common.hour')}
        options={createRange(0, 23).map(hour => ({
          value: hour,
          label: formatHour(hour),
        }))}
        value={time.hours}
        onChange={hours => onChange(toWallTime({...time, hours}))}
      />
      <WheelPicker
        label={t('common.minute')}
        options={MINUTE_OPTIONS}
        value={time.minutes}
        onChange={minutes => onChange(toWallTime({...time, minutes}))}
      />
    </PickerSheet>
  );
}
