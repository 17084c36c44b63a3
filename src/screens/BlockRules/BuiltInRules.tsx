import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCompass} from '@fortawesome/free-solid-svg-icons/faCompass';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faForwardStep} from '@fortawesome/free-solid-svg-icons/faForwardStep';
import {faInfinity} from '@fortawesome/free-solid-svg-icons/faInfinity';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {
  getBuiltInRuleCategories,
  type BuiltInRuleCategory,
} from '../../lib/blocking/builtInRules';
import type {PlatformConfig} from '../../lib/config/appConfig';

const CATEGORY_ICONS: Record<BuiltInRuleCategory, IconDefinition> = {
  shortVideoPages: faFilm,
  feedPages: faInfinity,
  videoPaging: faForwardStep,
  autoplay: faPause,
  shortVideoLinks: faTableCellsLarge,
  feedLinks: faCompass,
  recommendations: faWandMagicSparkles,
  appPrompts: faMobileScreen,
};

export function BuiltInRules({
  platform,
}: {
  platform: PlatformConfig;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('rules.builtIn.title')} />
      <ListGroup>
        {getBuiltInRuleCategories(platform).map(category => (
          <ListRow
            key={category}
            title={t(`rules.builtIn.${category}.title`)}
            subtitle={t(`rules.builtIn.${category}.detail`)}
            leading={
              <IconTile icon={CATEGORY_ICONS[category]} tone="success" />
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('rules.builtIn.note')}
      </Text>
    </>
  );
}
