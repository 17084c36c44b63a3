import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {PendingChangeRow} from '../../components/PendingChangeNotice';
import {PlatformIcon} from '../../components/PlatformIcon';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {getLimitedPlatformIds} from '../../lib/limits/platformLimits';
import {getPlatform} from '../../lib/platforms/platforms';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import {COMPACT_FONT_SCALE} from '../../styles/tokens';
import type {Platform} from '../../types/platform';

export function DailyLimitList(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const config = useConfig();
  const platforms = useCollection('platforms');
  const protectedApps = useCollection('protectedApps');
  const {defaultDailyLimitMin} = useCollection('settings');
  const platformIds = getLimitedPlatformIds(config, platforms, protectedApps);
  return (
    <ListGroup>
      {platformIds.map(id => (
        <DailyLimitRow
          key={id}
          platform={getPlatform(platforms, id, defaultDailyLimitMin)}
        />
      ))}
      {platformIds.length === 0 && (
        <ListRow
          title={t('limits.addPlatform')}
          subtitle={t('limits.addPlatformHint')}
          leading={<IconTile icon={faPlus} />}
          showsChevron
          onPress={() => navigation.navigate('Platforms')}
        />
      )}
    </ListGroup>
  );
}

function DailyLimitRow({platform}: {platform: Platform}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDuration} = useFormatter();
  const {name} = getPlatformConfig(useConfig(), platform.id);
  return (
    <PendingChangeRow kind="platformLimits" recordId={platform.id} name={name}>
      <ListRow
        title={name}
        subtitle={t('limits.sessionSummary', {
          duration: formatDuration(platform.defaultSessionMin),
        })}
        leading={<PlatformIcon platformId={platform.id} />}
        trailing={
          <Text variant="rowTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatDuration(platform.dailyLimitMin)}
          </Text>
        }
        showsChevron
        onPress={() =>
          navigation.navigate('LimitEditor', {platformId: platform.id})
        }
      />
    </PendingChangeRow>
  );
}
