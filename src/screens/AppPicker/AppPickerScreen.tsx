import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {useInstalledApps} from '../../hooks/useInstalledApps';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {toggleItem} from '../../lib/arrays';
import {useCollection} from '../../lib/store/StoresContext';
import {useTheme} from '../../styles/theme';
import {AppChoiceList} from './AppChoiceList';

/** Nothing applies before Save, because in strict mode a mistaken addition takes a day to remove. */
export function AppPickerScreen(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {status, apps, reloadApps} = useInstalledApps();
  const {deleteProtectedApp, saveProtectedApp} = useStrictModeActions();
  const {defaultDailyLimitMin} = useCollection('settings');
  const protectedPackages = useCollection('protectedApps').map(
    app => app.packageName,
  );
  const [selectedPackages, setSelectedPackages] = useState(protectedPackages);
  const [isFinished, setIsFinished] = useState(false);

  const removedPackages = protectedPackages.filter(
    name => !selectedPackages.includes(name),
  );
  const addedApps = apps.filter(
    ({packageName}) =>
      selectedPackages.includes(packageName) &&
      !protectedPackages.includes(packageName),
  );

  function saveSelection(): void {
    for (const {packageName, label} of addedApps) {
      saveProtectedApp({
        packageName,
        label,
        enabled: true,
        graceUntil: null,
        dailyLimitMin: defaultDailyLimitMin,
      });
    }
    for (const packageName of removedPackages) {
      deleteProtectedApp(packageName);
    }
    setIsFinished(true);
  }

  return (
    <Screen
      scrolls={status !== 'loaded'}
      header={<ScreenHeader exit="close" title={t('protection.apps.choose')} />}
      footer={
        status === 'loaded' && (
          <Button
            label={t('protection.picker.save', {
              count: selectedPackages.length,
            })}
            onPress={saveSelection}
          />
        )
      }>
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('protection.picker.loading')}
          style={styles.fill}
        />
      )}
      {status === 'failed' && (
        <StatusMessage
          icon={faTriangleExclamation}
          tone="warning"
          title={t('protection.picker.failedTitle')}
          message={t('protection.picker.failedMessage')}
          action={{label: t('common.retry'), onPress: reloadApps}}
        />
      )}
      {status === 'loaded' && (
        <AppChoiceList
          installedApps={apps}
          selectedPackages={selectedPackages}
          onToggle={name =>
            setSelectedPackages(names => toggleItem(names, name))
          }
        />
      )}
      <DiscardGuard
        hasChanges={addedApps.length + removedPackages.length > 0}
        isFinished={isFinished}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
