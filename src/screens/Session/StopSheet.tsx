import {faHourglassEnd} from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useAccess} from '../../hooks/useAccess';
import {sumBy} from '../../lib/arrays';
import {getOfferedExtensionSeconds} from '../../lib/sessions/runningSession';
import {getElapsedSeconds} from '../../lib/sessions/sessionTimer';
import {toRemainingMinutes, toUsedMinutes} from '../../lib/usage/usage';
import {ROUTINE_ICONS} from '../../styles/routineIcons';
import {useTheme} from '../../styles/theme';
import {COMPACT_FONT_SCALE, RADIUS} from '../../styles/tokens';
import type {SessionController} from './SessionController';
import {getExtendLabel, useStopText} from './stopText';

interface StopSheetProps {
  session: SessionController;
  onEnd(): void;
}

/** Shown when the timer ends or a routine starts. */
export function StopSheet({session, onEnd}: StopSheetProps): ReactNode {
  const {t} = useTranslation();
  const state = useStore(session.state);
  const {record, stoppingRoutine, timer} = state;
  const access = useAccess({platformId: record.platformId});
  const {title, message} = useStopText(state, access);
  const extensionSeconds = getOfferedExtensionSeconds(state, access);
  return (
    <Sheet dismissesOnBackdrop={false} onDismiss={onEnd}>
      <View style={styles.header}>
        <IconTile
          icon={
            stoppingRoutine
              ? ROUTINE_ICONS[stoppingRoutine.kind]
              : faHourglassEnd
          }
          tone={stoppingRoutine ? 'routine' : 'success'}
          size={64}
        />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.statistics}>
        <Statistic
          value={toUsedMinutes(getElapsedSeconds(timer))}
          label={t('session.stop.minutesUsed')}
        />
        <Statistic
          value={sumBy(timer.days, day => day.blockedCount)}
          label={t('session.stop.blocked')}
        />
        <Statistic
          value={toRemainingMinutes(access.remainingSeconds)}
          label={t('session.stop.minutesLeft')}
        />
      </View>
      <View style={styles.actions}>
        <Button label={t('session.end')} onPress={onEnd} />
        {extensionSeconds > 0 && (
          <Button
            variant="text"
            label={getExtendLabel(t, extensionSeconds)}
            onPress={() => session.extendSession()}
          />
        )}
      </View>
    </Sheet>
  );
}

function Statistic({value, label}: {value: number; label: string}): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      accessible
      style={[styles.statistic, {backgroundColor: colors.surfaceVariant}]}>
      <Text variant="heading">{value}</Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 10},
  statistics: {flexDirection: 'row', gap: 10, marginVertical: 6},
  statistic: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
  },
  actions: {gap: 8},
});
