import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {isUnderOneMinute, toUsedMinutes} from '../../lib/usage/usage';

/** Returns a formatter that never shows recorded time as "0 min". */
export function useFormatUsedTime(): (seconds: number) => string {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  return seconds =>
    isUnderOneMinute(seconds)
      ? t('stats.underOneMinute')
      : formatDuration(toUsedMinutes(seconds));
}
