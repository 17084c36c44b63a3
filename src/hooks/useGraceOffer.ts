import {useTranslation} from 'react-i18next';
import {useShowSnackbar} from '../components/Snackbar';
import type {Access} from '../lib/limits/access';
import {getGraceSeconds} from '../lib/limits/durations';
import {useServices} from '../lib/services/ServicesContext';
import {startGracePeriod} from '../lib/store/protection';
import {useStores} from '../lib/store/StoresContext';
import type {ProtectedApp} from '../types/protectedApp';
import {useAccess} from './useAccess';
import {useAppProtection} from './useAppProtection';
import {useBackoff} from './useBackoff';
import {useExclusiveAction} from './useExclusiveAction';
import {useFormatter} from './useFormatter';
import {useNow} from './useNow';

export interface GraceOffer {
  access: Access;
  /** Why Continue is not permitted, and until when. Null when it is permitted. */
  refusal: string | null;
  continueButton: {label: string; disabled: boolean; onPress(): void};
  /** From 0 to 1 while the backoff delay runs. */
  backoffProgress: number;
}

/** The Continue action for a protected app. `onLaunch` runs once the app has opened. */
export function useGraceOffer(
  {packageName, label: name}: Pick<ProtectedApp, 'packageName' | 'label'>,
  onLaunch: () => void,
): GraceOffer {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {clock} = useServices();
  const appProtection = useAppProtection();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const backoff = useBackoff('gracePeriod');
  const access = useAccess({packageName});
  const now = useNow();
  const {runningAction, runExclusively} = useExclusiveAction<'launch'>();
  const graceSeconds = getGraceSeconds(access, now);

  async function launchApp(): Promise<void> {
    if (
      await startGracePeriod(stores, appProtection, packageName, clock.getNow())
    ) {
      backoff.recordUse();
      onLaunch();
    } else {
      showSnackbar({text: t('protection.grace.launchFailed', {name})});
    }
  }

  function getLabel(): string {
    const duration =
      graceSeconds < 60
        ? t('protection.grace.secondsShort', {seconds: graceSeconds})
        : t('common.minutesShort', {minutes: Math.floor(graceSeconds / 60)});
    const seconds = backoff.remainingSeconds;
    return seconds > 0
      ? t('protection.grace.continueDelayed', {duration, seconds})
      : t('protection.grace.continue', {duration});
  }

  function getRefusal(): string {
    const {activeRoutine, opensAt} = access;
    if (!opensAt) {
      return t('protection.grace.alwaysPaused', {name});
    }
    const time = formatDateTime(opensAt, now);
    return activeRoutine
      ? t('protection.grace.routineActive', {
          routine: activeRoutine.name,
          name,
          time,
        })
      : t('protection.grace.limitReached', {name, time});
  }

  return {
    access,
    refusal: access.status === 'ready' ? null : getRefusal(),
    continueButton: {
      label: getLabel(),
      disabled: backoff.remainingSeconds > 0 || runningAction !== null,
      onPress: () => runExclusively('launch', launchApp),
    },
    backoffProgress: backoff.progress,
  };
}
