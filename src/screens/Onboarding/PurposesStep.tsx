import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faStopwatch} from '@fortawesome/free-solid-svg-icons/faStopwatch';
import {faVideoSlash} from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandSurface} from '../../components/BrandSurface';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';
import {COMPACT_FONT_SCALE, GAP, RADIUS} from '../../styles/tokens';
import {StepScreen} from './StepScreen';

const EXAMPLE_PURPOSES = ['search', 'following', 'timedBrowse'] as const;
const EXPLANATIONS = [
  {key: 'choose', icon: faBullseye, tone: 'primary'},
  {key: 'block', icon: faVideoSlash, tone: 'routine'},
  {key: 'finish', icon: faStopwatch, tone: 'success'},
] as const;

export function PurposesStep({onContinue}: {onContinue(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <StepScreen
      step={2}
      title={t('onboarding.purposes.title')}
      message={t('onboarding.purposes.message')}
      continueLabel={t('common.continue')}
      onContinue={onContinue}>
      <BrandSurface style={styles.examples}>
        {EXAMPLE_PURPOSES.map(purpose => (
          <View key={purpose} style={styles.example}>
            <IconTile icon={PURPOSE_ICONS[purpose]} size={60} />
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`common.purposes.${purpose}`)}
            </Text>
          </View>
        ))}
      </BrandSurface>
      <ListGroup>
        {EXPLANATIONS.map(({key, icon, tone}) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`onboarding.purposes.${key}.title`)}
            subtitle={t(`onboarding.purposes.${key}.message`)}
          />
        ))}
      </ListGroup>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingVertical: 40,
    borderRadius: RADIUS.sheet,
  },
  example: {flex: 1, alignItems: 'center', gap: GAP},
});
