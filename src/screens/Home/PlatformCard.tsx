import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faHourglassEnd} from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {TouchableCard} from '../../components/Card';
import {PlatformIcon} from '../../components/PlatformIcon';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {getPlatformConfig} from '../../lib/config/appConfig';
import type {Access} from '../../lib/limits/access';
import {useConfig} from '../../lib/store/StoresContext';
import {formatUsedMinutes, toUsedMinutes} from '../../lib/usage/usage';
import {ROUTINE_ICONS} from '../../styles/routineIcons';
import type {PlatformId} from '../../types/identifiers';

const STATUS_TONES = {
  ready: 'success',
  limitReached: 'warning',
  routineActive: 'routine',
} as const;

interface PlatformCardProps {
  platformId: PlatformId;
  access: Access;
}

export function PlatformCard({
  platformId,
  access,
}: PlatformCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const {name} = getPlatformConfig(useConfig(), platformId);
  const {status, activeRoutine, usedSeconds, dailyLimitMin} = access;
  const usedMin = toUsedMinutes(usedSeconds);
  const statusLabel = t(`home.status.${status}`);
  const limitIcon = status === 'ready' ? faCheck : faHourglassEnd;

  return (
    <TouchableCard
      aria-label={t('home.cardLabel', {
        platform: name,
        used: usedMin,
        limit: dailyLimitMin,
        status: statusLabel,
      })}
      onPress={() => navigation.navigate('PurposePicker', {platformId})}
      style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.name}>
        <PlatformIcon platformId={platformId} size={isCompact ? 24 : 36} />
        <Text
          variant={isCompact ? 'label' : 'rowTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.nameText}>
          {name}
        </Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        <Text variant="section">{formatUsedMinutes(usedSeconds)}</Text>{' '}
        {t('home.ofLimit', {minutes: dailyLimitMin})}
      </Text>
      <ProgressBar
        progress={usedSeconds / (dailyLimitMin * 60)}
        color={status === 'ready' ? 'primary' : STATUS_TONES[status]}
      />
      <View style={styles.status}>
        <Badge
          label={statusLabel}
          tone={STATUS_TONES[status]}
          icon={activeRoutine ? ROUTINE_ICONS[activeRoutine.kind] : limitIcon}
        />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 4, padding: 13},
  compactCard: {paddingHorizontal: 10},
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 6,
    marginRight: -8,
  },
  nameText: {flex: 1},
  status: {alignItems: 'flex-start', marginTop: 6, marginRight: -8},
});
