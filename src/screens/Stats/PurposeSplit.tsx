import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {SectionHeader} from '../../components/SectionHeader';
import {splitByPurpose} from '../../lib/stats/splits';
import type {DayStats} from '../../lib/stats/weekStats';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';
import {SPLIT_ICON_SIZE, SplitList} from './SplitList';

/** Loads the session history after the first render, so that the chart does not wait for it. */
export function PurposeSplit({days}: {days: readonly DayStats[]}): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const sessions = useCollection('sessions');
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (!hasLoadFailed) {
      stores.sessions.loadValue().catch(() => setHasLoadFailed(true));
    }
  }, [hasLoadFailed, stores]);

  if (hasLoadFailed) {
    return (
      <>
        <SectionHeader title={t('stats.byPurpose')} />
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={t('stats.historyFailure.title')}
          message={t('stats.historyFailure.message')}
          action={{
            label: t('common.retry'),
            onPress: () => setHasLoadFailed(false),
          }}
        />
      </>
    );
  }

  const rows = splitByPurpose(days, sessions).map(({key, secondsUsed}) => ({
    key,
    secondsUsed,
    label: t(`common.purposes.${key}`),
    icon: <IconTile icon={PURPOSE_ICONS[key]} size={SPLIT_ICON_SIZE} />,
  }));
  return <SplitList title={t('stats.byPurpose')} rows={rows} />;
}
