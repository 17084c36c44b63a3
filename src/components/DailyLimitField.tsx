import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DAILY_LIMIT_RANGE} from '../types/inputLimits';
import {MinutesField} from './MinutesField';

const STEP_MIN = 5;
const PRESETS_MIN = [15, 30, 45, 60];

interface DailyLimitFieldProps {
  value: number;
  onChange(dailyLimitMin: number): void;
}

export function DailyLimitField({
  value,
  onChange,
}: DailyLimitFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <MinutesField
      variant="ring"
      label={t('common.dailyLimit')}
      value={value}
      range={DAILY_LIMIT_RANGE}
      step={STEP_MIN}
      presets={PRESETS_MIN}
      onChange={onChange}
    />
  );
}
