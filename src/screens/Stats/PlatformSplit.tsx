import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TargetIcon} from '../../components/TargetIcon';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {splitByTarget} from '../../lib/stats/splits';
import type {DayStats} from '../../lib/stats/weekStats';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import {isPlatformId} from '../../types/identifiers';
import {SPLIT_ICON_SIZE, SplitList} from './SplitList';

export function PlatformSplit({days}: {days: readonly DayStats[]}): ReactNode {
  const {t} = useTranslation();
  const config = useConfig();
  const protectedApps = useCollection('protectedApps');

  function getTargetName(targetId: string): string {
    if (isPlatformId(targetId)) {
      return getPlatformConfig(config, targetId).name;
    }
    const app = protectedApps.find(({packageName}) => packageName === targetId);
    return app?.label ?? t('stats.removedApp');
  }

  const rows = splitByTarget(days).map(({key, secondsUsed}) => ({
    key,
    secondsUsed,
    label: getTargetName(key),
    icon: <TargetIcon targetId={key} size={SPLIT_ICON_SIZE} />,
  }));
  return <SplitList title={t('stats.byPlatform')} rows={rows} />;
}
