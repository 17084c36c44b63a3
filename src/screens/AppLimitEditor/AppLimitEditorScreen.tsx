import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DailyLimitField} from '../../components/DailyLimitField';
import {DiscardGuard} from '../../components/DiscardGuard';
import {PendingChangeNotice} from '../../components/PendingChangeNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useAccess} from '../../hooks/useAccess';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {useCollection} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';

/** Edits the daily limit of a protected app that has no platform. */
export function AppLimitEditorScreen({
  route,
}: RouteProps<'AppLimitEditor'>): ReactNode {
  const {t} = useTranslation();
  const {saveProtectedApp} = useStrictModeActions();
  const {packageName} = route.params;
  // Undefined once a deferred removal applies, which closes the editor.
  const app = useCollection('protectedApps').find(
    other => other.packageName === packageName,
  );
  const storedLimitMin = useAccess({packageName}).dailyLimitMin;
  const [dailyLimitMin, setDailyLimitMin] = useState(storedLimitMin);
  const [isSaved, setIsSaved] = useState(false);
  const name = app?.label ?? packageName;
  const hasChanges = dailyLimitMin !== storedLimitMin;

  function saveLimit(): void {
    if (app && hasChanges) {
      saveProtectedApp({...app, dailyLimitMin});
    }
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader exit="close" title={name} />}
      footer={
        <Button label={t('protection.limit.save')} onPress={saveLimit} />
      }>
      <PendingChangeNotice
        kind="protectedApp"
        recordId={packageName}
        name={name}
      />
      <SectionHeader title={t('common.dailyLimit')} />
      <DailyLimitField value={dailyLimitMin} onChange={setDailyLimitMin} />
      <Text color="onSurfaceVariant">
        {t('protection.limit.message', {name})}
      </Text>
      <DiscardGuard hasChanges={hasChanges} isFinished={isSaved || !app} />
    </Screen>
  );
}
