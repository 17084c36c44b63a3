import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {BrandSurface} from '../../components/BrandSurface';
import {ProgressRing} from '../../components/ProgressRing';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {sumBy} from '../../lib/arrays';
import type {Access} from '../../lib/limits/access';
import {useCollection} from '../../lib/store/StoresContext';
import {getDayKey} from '../../lib/time/dayKey';
import {formatUsedMinutes, toRemainingMinutes} from '../../lib/usage/usage';

interface TodaySummaryProps {
  /** One per platform on Home. */
  accesses: readonly Access[];
  now: Date;
}

export function TodaySummary({accesses, now}: TodaySummaryProps): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const today = getDayKey(now);
  const blockedCount = sumBy(
    useCollection('usage').filter(({date}) => date === today),
    row => row.blockedCount,
  );
  const remainingMin = sumBy(accesses, access =>
    toRemainingMinutes(access.remainingSeconds),
  );
  const usedSeconds = sumBy(accesses, access => access.usedSeconds);
  const remainingSeconds = sumBy(accesses, access => access.remainingSeconds);

  return (
    <BrandSurface
      accessible
      style={[styles.card, isCompact && styles.compactCard]}>
      <ProgressRing
        progress={usedSeconds / (usedSeconds + remainingSeconds)}
        size={isCompact ? 96 : 112}
        strokeWidth={isCompact ? 8 : 10}>
        <Text variant="title" allowFontScaling={false}>
          {formatUsedMinutes(usedSeconds)}
        </Text>
        <Text variant="chip" color="onSurfaceVariant" allowFontScaling={false}>
          {t('home.summary.minutesToday')}
        </Text>
      </ProgressRing>
      <View style={styles.details}>
        <Text variant="heading">
          {t('home.summary.minutesLeft', {minutes: remainingMin})}
        </Text>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          style={styles.platformCount}>
          {t('home.summary.platformCount', {count: accesses.length})}
        </Text>
        <Badge
          tone="success"
          icon={faShieldHalved}
          label={
            blockedCount > 0
              ? t('home.summary.blockedCount', {count: blockedCount})
              : t('home.summary.nothingBlocked')
          }
        />
      </View>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    padding: 20,
    borderRadius: 24,
  },
  compactCard: {gap: 14, padding: 14},
  details: {flex: 1, alignItems: 'flex-start'},
  platformCount: {marginBottom: 10},
});
