import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {StepProgress} from './StepProgress';
import {WelcomeIllustration} from './WelcomeIllustration';

export function WelcomeStep({onContinue}: {onContinue(): void}): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <BrandScreen
      header={<StepProgress step={1} />}
      footer={
        <Button label={t('onboarding.welcome.action')} onPress={onContinue} />
      }>
      <WelcomeIllustration />
      <Text role="heading" variant={isCompact ? 'heading' : 'hero'}>
        {t('onboarding.welcome.title')}
      </Text>
      <Text color="onSurfaceVariant">{t('onboarding.welcome.message')}</Text>
    </BrandScreen>
  );
}
