import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QuickCheckInSheet} from '../../components/QuickCheckInSheet';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {findNextOccurrence} from '../../lib/checkIns/agenda';
import {
  getOccurrenceStatus,
  type Occurrence,
} from '../../lib/checkIns/occurrences';
import {useCollection} from '../../lib/store/StoresContext';

export function NextCheckInCard(): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  const occurrence = findNextOccurrence(useCollection('checkIns'), now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        {occurrence ? (
          <NextCheckInRow occurrence={occurrence} now={now} />
        ) : (
          <ListRow
            showsChevron
            title={t('plan.home.emptyTitle')}
            subtitle={t('plan.home.emptyMessage')}
            leading={<IconTile icon={faCalendarPlus} />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <QuickCheckInSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface NextCheckInRowProps {
  occurrence: Occurrence;
  now: Date;
}

function NextCheckInRow({occurrence, now}: NextCheckInRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const navigation = useNavigation();
  const {checkIn, at} = occurrence;
  const isOverdue = getOccurrenceStatus(occurrence, now) === 'overdue';
  return (
    <ListRow
      showsChevron
      numberOfLines={2}
      title={t(isOverdue ? 'plan.home.overdue' : 'plan.home.next', {
        time: formatDateTime(at, now),
      })}
      subtitle={checkIn.note}
      leading={
        <IconTile icon={faBell} tone={isOverdue ? 'warning' : 'primary'} />
      }
      onPress={() =>
        navigation.navigate('CheckInEditor', {checkInId: checkIn.id})
      }
    />
  );
}
