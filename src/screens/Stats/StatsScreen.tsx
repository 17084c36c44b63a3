import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faLeaf} from '@fortawesome/free-solid-svg-icons/faLeaf';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {useNow} from '../../hooks/useNow';
import {
  getWeekStats,
  isWeekEmpty,
  type WeekStats,
} from '../../lib/stats/weekStats';
import {useCollection} from '../../lib/store/StoresContext';
import {EventCounts} from './EventCounts';
import {PlatformSplit} from './PlatformSplit';
import {PurposeSplit} from './PurposeSplit';
import {WeekCard} from './WeekCard';

export function StatsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const usage = useCollection('usage');
  const now = useNow();
  const week = useMemo(() => getWeekStats(usage, now), [now, usage]);
  return (
    <Screen header={<ScreenHeader title={t('stats.title')} />}>
      {isWeekEmpty(week) ? (
        <StatusMessage
          icon={faChartSimple}
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
          action={{
            label: t('stats.empty.action'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Home'}),
          }}
        />
      ) : (
        <WeekDetails week={week} />
      )}
    </Screen>
  );
}

/** Selecting a day in the chart narrows everything below it to that day. */
function WeekDetails({week}: {week: WeekStats}): ReactNode {
  const {t} = useTranslation();
  const [selectedDayKey, setSelectedDayKey] = useState<string | null>(null);
  const selectedDay = week.days.find(({dayKey}) => dayKey === selectedDayKey);
  const days = selectedDay ? [selectedDay] : week.days;
  return (
    <>
      <WeekCard
        week={week}
        selectedDay={selectedDay}
        onSelect={setSelectedDayKey}
      />
      <EventCounts days={days} />
      {days.every(day => day.secondsUsed === 0) && (
        <Banner
          icon={faLeaf}
          tone="success"
          title={t(selectedDay ? 'stats.noTimeOnDay' : 'stats.noTimeInWeek')}
        />
      )}
      <PlatformSplit days={days} />
      <PurposeSplit days={days} />
    </>
  );
}
