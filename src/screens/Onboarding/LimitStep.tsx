import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DailyLimitField} from '../../components/DailyLimitField';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {StepScreen} from './StepScreen';

interface LimitStepProps {
  dailyLimitMin: number;
  onChange(dailyLimitMin: number): void;
  onContinue(): void;
}

export function LimitStep({
  dailyLimitMin,
  onChange,
  onContinue,
}: LimitStepProps): ReactNode {
  const {t} = useTranslation();
  return (
    <StepScreen
      step={4}
      title={t('onboarding.limit.title')}
      message={t('onboarding.limit.message')}
      continueLabel={t('onboarding.limit.action')}
      onContinue={onContinue}>
      <DailyLimitField value={dailyLimitMin} onChange={onChange} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={faShieldHalved} tone="success" />}
          title={t('onboarding.limit.privacyTitle')}
          subtitle={t('onboarding.limit.privacyMessage')}
        />
      </ListGroup>
    </StepScreen>
  );
}
