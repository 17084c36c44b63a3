import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PlatformGrid} from '../../components/PlatformGrid';
import {PLATFORM_IDS, type PlatformId} from '../../types/identifiers';
import {StepScreen} from './StepScreen';

interface PlatformsStepProps {
  selectedIds: readonly PlatformId[];
  onToggle(platformId: PlatformId): void;
  onContinue(): void;
}

export function PlatformsStep({
  selectedIds,
  onToggle,
  onContinue,
}: PlatformsStepProps): ReactNode {
  const {t} = useTranslation();
  const total = selectedIds.length;
  return (
    <StepScreen
      step={3}
      title={t('onboarding.platforms.title')}
      message={t('onboarding.platforms.message')}
      continueLabel={
        total > 0
          ? t('onboarding.platforms.action', {total})
          : t('onboarding.platforms.noneChosen')
      }
      canContinue={total > 0}
      onContinue={onContinue}>
      <PlatformGrid
        platformIds={PLATFORM_IDS}
        selectedIds={selectedIds}
        onPress={onToggle}
      />
    </StepScreen>
  );
}
