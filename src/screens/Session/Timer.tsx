import {faHourglassEnd} from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import {faStopwatch} from '@fortawesome/free-solid-svg-icons/faStopwatch';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '../../components/Icon';
import {PAGE_BAR_PILL_STYLE} from '../../components/PlatformPage/PageBar';
import {Text} from '../../components/Text';
import {
  formatCountdown,
  getRemainingSeconds,
} from '../../lib/sessions/sessionTimer';
import {useTheme} from '../../styles/theme';
import {COMPACT_FONT_SCALE} from '../../styles/tokens';
import {TONES} from '../../styles/tones';
import type {SessionController} from './SessionController';

const WARNING_THRESHOLD_SECONDS = 60;

interface TimerProps {
  session: SessionController;
}

function useRemainingSeconds(session: SessionController): number {
  return useStore(session.state, ({timer}) => getRemainingSeconds(timer));
}

export function TimerPill({session}: TimerProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const remainingSeconds = useRemainingSeconds(session);
  const isLastMinute = remainingSeconds <= WARNING_THRESHOLD_SECONDS;
  const {foreground, background} = TONES[isLastMinute ? 'warning' : 'success'];
  const time = formatCountdown(remainingSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('session.timeLeft', {time})}
      style={[PAGE_BAR_PILL_STYLE, {backgroundColor: colors[background]}]}>
      <Icon
        icon={isLastMinute ? faHourglassEnd : faStopwatch}
        size={13}
        color={foreground}
      />
      <Text
        variant="rowTitle"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

/** Decorative: TimerPill states the same value. */
export function TimerLine({session}: TimerProps): ReactNode {
  const {colors} = useTheme();
  const remainingSeconds = useRemainingSeconds(session);
  const durationSeconds = useStore(
    session.state,
    ({timer}) => timer.durationSeconds,
  );
  const isLastMinute = remainingSeconds <= WARNING_THRESHOLD_SECONDS;
  return (
    <View style={{backgroundColor: colors.outlineVariant}}>
      <View
        style={[
          styles.line,
          {
            width: `${(100 * remainingSeconds) / Math.max(1, durationSeconds)}%`,
            backgroundColor: isLastMinute ? colors.warning : colors.accent,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  time: {fontVariant: ['tabular-nums']},
  line: {height: 3},
});
