import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {PlatformIcon} from '../../components/PlatformIcon';
import {ProgressRing} from '../../components/ProgressRing';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import type {GraceOffer} from '../../hooks/useGraceOffer';
import {useInstalledApps} from '../../hooks/useInstalledApps';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {useNow} from '../../hooks/useNow';
import {useCollection} from '../../lib/store/StoresContext';
import {getDayKey} from '../../lib/time/dayKey';
import {getUsageDay, toRemainingMinutes} from '../../lib/usage/usage';
import {useTheme} from '../../styles/theme';
import {GAP, RADIUS} from '../../styles/tokens';

const TITLE_KEYS = {
  ready: 'protection.intercept.title',
  limitReached: 'protection.intercept.limitTitle',
  routineActive: 'protection.intercept.routineTitle',
} as const;

interface InterceptMessageProps {
  packageName: string;
  name: string;
  offer: GraceOffer;
}

/** The app's icon, in a ring that fills during the backoff delay, above the question. */
export function InterceptMessage({
  packageName,
  name,
  offer: {access, refusal, backoffProgress},
}: InterceptMessageProps): ReactNode {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const {colors} = useTheme();
  const isCompact = useIsCompactScreen();
  const {interceptCount} = getUsageDay(useCollection('usage'), {
    date: getDayKey(useNow()),
    targetId: access.targetId,
  });
  const ringSize = isCompact ? 124 : 184;
  const iconSize = Math.round(ringSize * 0.46);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.halo,
          {padding: ringSize * 0.2, backgroundColor: colors.surface},
        ]}>
        <ProgressRing
          progress={refusal ? 0 : backoffProgress}
          size={ringSize}
          strokeWidth={8}>
          {access.platformId ? (
            <PlatformIcon platformId={access.platformId} size={iconSize} />
          ) : (
            <LauncherIcon packageName={packageName} size={iconSize} />
          )}
        </ProgressRing>
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center">
        {t(TITLE_KEYS[access.status], {name})}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {refusal ??
          t('protection.intercept.summary', {
            count: Math.max(1, interceptCount),
            ordinal: true,
            duration: formatDuration(
              toRemainingMinutes(access.remainingSeconds),
            ),
          })}
      </Text>
    </View>
  );
}

/** Separate, so that the installed apps are listed only for an app without a platform. */
function LauncherIcon({
  packageName,
  size,
}: {
  packageName: string;
  size: number;
}): ReactNode {
  const {getIconUri} = useInstalledApps();
  return (
    <AppIcon
      packageName={packageName}
      iconUri={getIconUri(packageName)}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingTop: GAP,
  },
  halo: {marginBottom: GAP, borderRadius: RADIUS.pill},
});
