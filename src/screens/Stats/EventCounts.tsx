import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile, TILE_SIZE} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {sumBy} from '../../lib/arrays';
import {useServices} from '../../lib/services/ServicesContext';
import type {DayStats} from '../../lib/stats/weekStats';
import {GAP} from '../../styles/tokens';
import type {Tone} from '../../styles/tones';

const MIN_CARD_WIDTH = 130;

/** Blocked attempts and, where App Protection exists, intercepts. */
export function EventCounts({days}: {days: readonly DayStats[]}): ReactNode {
  const {t} = useTranslation();
  const {appProtection} = useServices();
  const rows = days.flatMap(day => day.rows);
  const interceptCount = sumBy(rows, row => row.interceptCount);
  return (
    <View style={styles.cards}>
      <CountCard
        icon={faShieldHalved}
        tone="success"
        count={sumBy(rows, row => row.blockedCount)}
        label={t('stats.blocked')}
      />
      {appProtection && (
        <CountCard
          icon={faHand}
          tone="routine"
          count={interceptCount}
          label={t('stats.intercepts', {count: interceptCount})}
        />
      )}
    </View>
  );
}

interface CountCardProps {
  icon: IconDefinition;
  tone: Tone;
  count: number;
  label: string;
}

function CountCard({icon, tone, count, label}: CountCardProps): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const isCompactScreen = useIsCompactScreen();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('common.labelledValue', {label, value: count})}
      style={[
        styles.card,
        isCompactScreen && styles.compactCard,
        {flexBasis: MIN_CARD_WIDTH * fontScale},
      ]}>
      <IconTile
        icon={icon}
        tone={tone}
        size={isCompactScreen ? 32 : TILE_SIZE}
      />
      <View style={styles.text}>
        <Text variant="heading">{count}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 14,
  },
  compactCard: {gap: 8, paddingLeft: 12, paddingRight: 4},
  text: {flex: 1},
});
