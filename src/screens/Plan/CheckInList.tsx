import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {parseISO} from 'date-fns/parseISO';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {MonthCalendar} from '../../components/MonthCalendar';
import {SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {Text} from '../../components/Text';
import {VirtualListGroup} from '../../components/VirtualListGroup';
import {useDeleteCheckIns} from '../../hooks/useDeleteCheckIns';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {
  listDayOccurrences,
  listMissedOccurrences,
} from '../../lib/checkIns/agenda';
import {useCollection} from '../../lib/store/StoresContext';
import {getDayKey} from '../../lib/time/dayKey';
import {CheckInRow} from './CheckInRow';
import {ReminderWarning} from './ReminderWarning';

interface CheckInListProps {
  /** YYYY-MM-DD. Undefined follows today across midnight. */
  selectedDay: string | undefined;
  onSelectDay(day: string | undefined): void;
  onAdd(): void;
}

/** The month calendar above the selected day's check-ins. */
export function CheckInList({
  selectedDay,
  onSelectDay,
  onAdd,
}: CheckInListProps): ReactNode {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const deleteCheckIns = useDeleteCheckIns();
  const checkIns = useCollection('checkIns');
  const now = useNow();

  if (checkIns.length === 0) {
    return (
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <StatusMessage
          icon={faCalendarCheck}
          tone="success"
          title={t('plan.checkIns.emptyTitle')}
          message={t('plan.checkIns.emptyMessage')}
          action={{label: t('plan.checkIns.emptyAction'), onPress: onAdd}}
        />
      </ScrollView>
    );
  }

  const today = getDayKey(now);
  const day = selectedDay ?? today;
  const occurrences = [
    ...listDayOccurrences(checkIns, parseISO(day), now),
    ...(day === today ? listMissedOccurrences(checkIns, now) : []),
  ];
  const doneCheckIns = checkIns.filter(({done}) => done);

  const header = (
    <>
      {doneCheckIns.length < checkIns.length && <ReminderWarning />}
      <Card style={styles.calendar}>
        <MonthCalendar
          key={today}
          today={today}
          selectedDay={day}
          onSelect={value => onSelectDay(value === today ? undefined : value)}
        />
      </Card>
      <SectionHeader
        title={formatDay(parseISO(day), now)}
        action={
          day < today ? undefined : {label: t('common.add'), onPress: onAdd}
        }
      />
    </>
  );
  const footer = (
    <>
      {occurrences.length === 0 && (
        <Card>
          <Text color="onSurfaceVariant" align="center">
            {t('plan.checkIns.emptyDay')}
          </Text>
        </Card>
      )}
      {doneCheckIns.length > 0 && (
        <Button
          variant="text"
          label={t('plan.checkIns.clearDone', {count: doneCheckIns.length})}
          onPress={() => deleteCheckIns(doneCheckIns)}
        />
      )}
    </>
  );
  return (
    <VirtualListGroup
      items={occurrences}
      getKey={({checkIn}) => checkIn.id}
      renderRow={occurrence => <CheckInRow occurrence={occurrence} now={now} />}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {paddingHorizontal: 6, paddingTop: 2, paddingBottom: 6},
});
