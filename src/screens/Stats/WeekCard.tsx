import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useFormatter} from '../../hooks/useFormatter';
import type {DayStats, WeekStats} from '../../lib/stats/weekStats';
import {GAP, MIN_TOUCH_SIZE} from '../../styles/tokens';
import {useFormatUsedTime} from './useFormatUsedTime';
import {WeekChart} from './WeekChart';

interface WeekCardProps {
  week: WeekStats;
  selectedDay: DayStats | undefined;
  onSelect(dayKey: string | null): void;
}

export function WeekCard({
  week,
  selectedDay,
  onSelect,
}: WeekCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatter();
  const formatUsedTime = useFormatUsedTime();
  const {days, averagedDayCount, averageSeconds, comparison} = week;
  return (
    <Card>
      <Text variant="caption" color="onSurfaceVariant">
        {selectedDay
          ? formatLongDate(selectedDay.startsAt)
          : t('stats.dailyAverage', {count: averagedDayCount})}
      </Text>
      <View style={styles.summary}>
        <Text variant="title">
          {formatUsedTime(selectedDay?.secondsUsed ?? averageSeconds)}
        </Text>
        {selectedDay ? (
          <TextButton
            label={t('stats.showWeek')}
            onPress={() => onSelect(null)}
          />
        ) : (
          comparison && <ChangeBadge changePercent={comparison.changePercent} />
        )}
      </View>
      <WeekChart days={days} selectedDay={selectedDay} onSelect={onSelect} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
        {comparison
          ? t('stats.comparison', {
              duration: formatUsedTime(comparison.previousAverageSeconds),
            })
          : t('stats.noComparison')}
      </Text>
    </Card>
  );
}

function ChangeBadge({changePercent}: {changePercent: number}): ReactNode {
  const {t} = useTranslation();
  const percent = Math.abs(changePercent);
  if (changePercent === 0) {
    return <Badge tone="neutral" label={t('stats.change.same')} />;
  }
  return changePercent < 0 ? (
    <Badge
      tone="success"
      icon={faArrowDown}
      label={t('stats.change.less', {percent})}
    />
  ) : (
    <Badge
      tone="neutral"
      icon={faArrowUp}
      label={t('stats.change.more', {percent})}
    />
  );
}

const styles = StyleSheet.create({
  // As tall as its button, so that the chart stays in place when a day is selected.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -4,
  },
  footnote: {marginTop: GAP},
});
