import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DailyLimitField} from '../../components/DailyLimitField';
import {DiscardGuard} from '../../components/DiscardGuard';
import {MinutesField} from '../../components/MinutesField';
import {PendingChangeNotice} from '../../components/PendingChangeNotice';
import {PlatformIcon} from '../../components/PlatformIcon';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {usePendingChange} from '../../hooks/usePendingChange';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {clampLimits} from '../../lib/limits/platformLimits';
import {getPlatform} from '../../lib/platforms/platforms';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {GAP} from '../../styles/tokens';
import type {PlatformLimits} from '../../types/pendingChange';

const SESSION_PRESETS_MIN = [2, 5, 10, 20];

export function LimitEditorScreen({
  route,
}: RouteProps<'LimitEditor'>): ReactNode {
  const {platformId} = route.params;
  const {t} = useTranslation();
  const {savePlatformLimits} = useStrictModeActions();
  const {name} = getPlatformConfig(useConfig(), platformId);
  const platforms = useCollection('platforms');
  const {defaultDailyLimitMin} = useCollection('settings');
  const pending = usePendingChange({
    kind: 'platformLimits',
    recordId: platformId,
  });
  const [edits, setEdits] = useState<Partial<PlatformLimits>>({});
  const [isFinished, setIsFinished] = useState(false);

  // Editing continues from a pending change, so that saving does not cancel it.
  const savedLimits =
    pending?.value ?? getPlatform(platforms, platformId, defaultDailyLimitMin);
  const limits = clampLimits({...savedLimits, ...edits});
  const hasChanges =
    limits.dailyLimitMin !== savedLimits.dailyLimitMin ||
    limits.defaultSessionMin !== savedLimits.defaultSessionMin;

  function handleSave(): void {
    savePlatformLimits(platformId, limits);
    setIsFinished(true);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={name}
          exit="close"
          trailing={<PlatformIcon platformId={platformId} />}
        />
      }
      footer={<Button label={t('limits.save')} onPress={handleSave} />}>
      <PendingChangeNotice
        kind="platformLimits"
        recordId={platformId}
        name={name}
      />
      <SectionHeader title={t('common.dailyLimit')} />
      <DailyLimitField
        value={limits.dailyLimitMin}
        onChange={dailyLimitMin => setEdits({...edits, dailyLimitMin})}
      />
      <SectionHeader title={t('limits.sessionLength')} />
      <Card style={styles.sessionCard}>
        <MinutesField
          label={t('limits.sessionLength')}
          value={limits.defaultSessionMin}
          range={{min: 1, max: limits.dailyLimitMin}}
          step={1}
          presets={SESSION_PRESETS_MIN}
          onChange={defaultSessionMin =>
            setEdits({...edits, defaultSessionMin})
          }
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('limits.sessionLengthHint')}
        </Text>
      </Card>
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sessionCard: {gap: GAP},
});
