import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {getPlatformConfig} from '../../lib/config/appConfig';
import type {Access} from '../../lib/limits/access';
import {getPurposeOpensAt} from '../../lib/limits/purposeAccess';
import type {RunningSession} from '../../lib/sessions/runningSession';
import {useConfig} from '../../lib/store/StoresContext';

export function useStopText(
  session: RunningSession,
  access: Access,
): {title: string; message: string} {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const now = useNow();
  const {record, stoppingRoutine} = session;
  const platform = getPlatformConfig(useConfig(), record.platformId).name;
  if (!stoppingRoutine) {
    return {
      title: t('session.stop.title'),
      message: getTimerMessage(t, session, platform),
    };
  }
  const opensAt = getPurposeOpensAt(access, record.purpose);
  return {
    title: t('session.stop.routineTitle', {name: stoppingRoutine.name}),
    message:
      access.activeRoutine && opensAt
        ? t('session.stop.routineUntil', {
            platform,
            time: formatDateTime(opensAt, now),
          })
        : t('session.stop.routine', {platform}),
  };
}

export function getExtendLabel(t: TFunction, totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (seconds === 0) {
    return t('session.extendByMinutes', {count: minutes});
  }
  return minutes === 0
    ? t('session.extendBySeconds', {count: seconds})
    : t('session.extendByMinutesAndSeconds', {minutes, seconds});
}

function getTimerMessage(
  t: TFunction,
  {record, stopReason, timer}: RunningSession,
  platform: string,
): string {
  if (stopReason === 'dailyLimit') {
    return t('session.stop.dailyLimit', {platform});
  }
  return timer.durationSeconds === record.plannedMin * 60
    ? t('session.stop.planned', {count: record.plannedMin})
    : t('session.stop.finished');
}
