import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {QuickCheckInSheet} from '../../components/QuickCheckInSheet';
import {Screen} from '../../components/Screen';
import {useAccess} from '../../hooks/useAccess';
import {useIsPro} from '../../hooks/useIsPro';
import {getCapabilities, getPlatformConfig} from '../../lib/config/appConfig';
import {
  getPurposeOptions,
  type PurposeOption,
} from '../../lib/purposes/purposeOptions';
import {useConfig} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import type {Purpose} from '../../types/identifiers';
import {AccessBanner} from './AccessBanner';
import {BackoffSheet} from './BackoffSheet';
import {PickerHeader} from './PickerHeader';
import {PurposeFields} from './PurposeFields';
import {PurposeList} from './PurposeList';
import {StartControls} from './StartControls';
import {usePickerForm} from './usePickerForm';
import {useSessionLauncher} from './useSessionLauncher';

export function PurposePickerScreen({
  navigation,
  route,
}: RouteProps<'PurposePicker'>): ReactNode {
  const {platformId, link} = route.params;
  const {t} = useTranslation();
  const config = useConfig();
  const platform = getPlatformConfig(config, platformId);
  const access = useAccess({platformId});
  const options = getPurposeOptions(
    getCapabilities(config, platformId),
    access,
    useIsPro(),
  );
  const launcher = useSessionLauncher();
  const form = usePickerForm({
    platform,
    link,
    onSubmit: launcher.requestSession,
  });
  // A locked purpose stays here, and so becomes the selection after a purchase.
  const [tappedPurpose, setTappedPurpose] = useState<Purpose | null>(null);
  const [isPlanning, setIsPlanning] = useState(false);

  const openOptions = options.filter(({state}) => state === 'open');
  const selectedOption =
    openOptions.find(({capability}) => capability.purpose === tappedPurpose) ??
    openOptions[0];

  function selectOption({capability, state}: PurposeOption): void {
    setTappedPurpose(capability.purpose);
    form.setError(null);
    if (state === 'locked') {
      navigation.navigate('Paywall', {feature: capability.purpose});
    }
  }

  const planAction = {
    label: t('picker.planInstead'),
    onPress: () => setIsPlanning(true),
  };
  return (
    <Screen
      header={<PickerHeader platform={platform} access={access} />}
      footer={
        selectedOption ? (
          <StartControls
            capability={selectedOption.capability}
            access={access}
            form={form}
            planAction={planAction}
          />
        ) : (
          <Button icon={faCalendarPlus} {...planAction} />
        )
      }>
      <AccessBanner
        platformName={platform.name}
        access={access}
        options={options}
      />
      <PurposeList
        options={options}
        selectedOption={selectedOption}
        access={access}
        onSelect={selectOption}>
        {selectedOption && (
          <PurposeFields capability={selectedOption.capability} form={form} />
        )}
      </PurposeList>
      {isPlanning && (
        <QuickCheckInSheet
          note={t('picker.checkInNote', {platform: platform.name})}
          onClose={() => setIsPlanning(false)}
          onSaved={navigation.goBack}
        />
      )}
      {launcher.delayedRequest && (
        <BackoffSheet
          request={launcher.delayedRequest}
          onOpen={launcher.openSession}
          onClose={launcher.cancelRequest}
        />
      )}
    </Screen>
  );
}
