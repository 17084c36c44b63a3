import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {
  getCurrentOccurrence,
  getOccurrenceStatus,
} from '../../lib/checkIns/occurrences';
import type {CheckIn} from '../../types/checkIn';

interface OccurrenceBannerProps {
  checkIn: CheckIn;
  onMarkDone(): void;
}

export function OccurrenceBanner({
  checkIn,
  onMarkDone,
}: OccurrenceBannerProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const now = useNow();
  const occurrence = getCurrentOccurrence(checkIn, now);

  switch (getOccurrenceStatus(occurrence, now)) {
    case 'upcoming':
      return null;
    case 'overdue':
      return (
        <Banner
          icon={faBell}
          tone="warning"
          title={t('plan.home.overdue', {
            time: formatDateTime(occurrence.at, now),
          })}
          message={t('plan.checkIn.overdueMessage')}
          action={{label: t('plan.checkIn.markDone'), onPress: onMarkDone}}
        />
      );
    case 'done':
      return (
        <Banner
          icon={faCircleCheck}
          tone="success"
          title={t('plan.checkIn.doneTitle')}
          message={t('plan.checkIn.doneMessage')}
        />
      );
  }
}
