import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {toUsedMinutes} from '../../lib/usage/usage';

export function isUnderOneMinute(seconds: number): boolean {
  return seconds > 0 && seconds < 60;
}

/** Returns a formatter that never shows recorded time as "0 min". */
export function useFormatUsedTime(): (seconds: number) => string {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  return seconds =>
    isUnderOneMinute(seconds)
      ? t('stats.underOneMinute')
      : formatDuration(toUsedMinutes(seconds));
}
