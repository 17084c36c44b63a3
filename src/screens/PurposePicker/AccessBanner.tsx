import {faHourglassEnd} from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import type {Access} from '../../lib/limits/access';
import type {PurposeOption} from '../../lib/purposes/purposeOptions';
import {ROUTINE_ICONS} from '../../styles/routineIcons';

/** By the state of Messages, the only purpose that a routine can leave open. */
const ROUTINE_MESSAGE_KEYS = {
  open: 'picker.banner.focus',
  locked: 'picker.banner.focusWithoutPro',
  paused: 'picker.banner.closed',
  unavailable: 'picker.banner.closed',
} as const;

interface AccessBannerProps {
  platformName: string;
  access: Access;
  options: readonly PurposeOption[];
}

export function AccessBanner({
  platformName,
  access,
  options,
}: AccessBannerProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const now = useNow();

  if (access.status === 'limitReached') {
    return (
      <Banner
        icon={faHourglassEnd}
        tone="warning"
        title={t('picker.banner.limitReached')}
        message={t('picker.banner.limitMessage')}
      />
    );
  }
  if (!access.activeRoutine) {
    return null;
  }
  const {name, kind} = access.activeRoutine;
  const messagesOption = options.find(
    ({capability}) => capability.purpose === 'messages',
  );
  return (
    <Banner
      icon={ROUTINE_ICONS[kind]}
      tone="routine"
      title={
        access.routinesEndAt
          ? t('picker.banner.routineUntil', {
              name,
              time: formatDateTime(access.routinesEndAt, now),
            })
          : t('picker.banner.routineAlways', {name})
      }
      message={t(ROUTINE_MESSAGE_KEYS[messagesOption?.state ?? 'unavailable'], {
        platform: platformName,
      })}
    />
  );
}
