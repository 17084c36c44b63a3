import {useTranslation} from 'react-i18next';
import {useShowSnackbar} from '../components/Snackbar';
import {clampLimits} from '../lib/limits/platformLimits';
import {useServices} from '../lib/services/ServicesContext';
import {addProtectedApp} from '../lib/store/addProtectedApp';
import {submitChange, type ChangeOutcome} from '../lib/store/changes';
import {useStores} from '../lib/store/StoresContext';
import {findPendingChange} from '../lib/strictMode/pendingChanges';
import type {CustomRule} from '../types/customRule';
import type {PlatformId} from '../types/identifiers';
import type {Change, ChangeKind, PlatformLimits} from '../types/pendingChange';
import type {ProtectedApp} from '../types/protectedApp';
import type {Routine} from '../types/routine';
import {useFormatter} from './useFormatter';

interface StrictModeActions {
  savePlatformLimits(id: PlatformId, limits: PlatformLimits): ChangeOutcome;
  saveRoutine(routine: Routine): ChangeOutcome;
  deleteRoutine(id: string): ChangeOutcome;
  saveCustomRule(rule: CustomRule): ChangeOutcome;
  deleteCustomRule(id: string): ChangeOutcome;
  /** Takes only `enabled` and `dailyLimitMin` when the app is already stored. */
  saveProtectedApp(app: ProtectedApp): ChangeOutcome;
  deleteProtectedApp(packageName: string): ChangeOutcome;
  setStrictMode(isOn: boolean): ChangeOutcome;
}

/**
 * Every edit that strict mode governs, whether or not it is on. Shows a
 * snackbar for each outcome other than `applied`.
 */
export function useStrictModeActions(): StrictModeActions {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {clock} = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();

  function requestChange<Kind extends ChangeKind>(
    change: Change<Kind>,
  ): ChangeOutcome {
    const now = clock.getNow();
    const outcome = submitChange(stores, change, now);
    const pending = findPendingChange(stores.pendingChanges.getValue(), change);
    if (pending) {
      const time = formatDateTime(new Date(pending.appliesAt), now);
      showSnackbar({text: t('strict.deferred', {time})});
    } else if (outcome === 'pendingCancelled') {
      showSnackbar({text: t('strict.pendingCancelled')});
    }
    return outcome;
  }

  function saveProtectedApp(app: ProtectedApp): ChangeOutcome {
    const {packageName, enabled, dailyLimitMin} = app;
    const storedApps = stores.protectedApps.getValue();
    if (!storedApps.some(stored => stored.packageName === packageName)) {
      addProtectedApp(stores, app);
      return 'applied';
    }
    return requestChange({
      kind: 'protectedApp',
      recordId: packageName,
      value: {enabled, dailyLimitMin},
    });
  }

  return {
    savePlatformLimits: (recordId, limits) =>
      requestChange({
        kind: 'platformLimits',
        recordId,
        value: clampLimits(limits),
      }),
    saveRoutine: value =>
      requestChange({kind: 'routine', recordId: value.id, value}),
    deleteRoutine: recordId =>
      requestChange({kind: 'routine', recordId, value: null}),
    saveCustomRule: value =>
      requestChange({kind: 'customRule', recordId: value.id, value}),
    deleteCustomRule: recordId =>
      requestChange({kind: 'customRule', recordId, value: null}),
    saveProtectedApp,
    deleteProtectedApp: recordId =>
      requestChange({kind: 'protectedApp', recordId, value: null}),
    setStrictMode: value =>
      requestChange({kind: 'strictMode', recordId: 'settings', value}),
  };
}
