import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useAppProtection} from '../../hooks/useAppProtection';
import {useGraceOffer} from '../../hooks/useGraceOffer';
import {useCollection} from '../../lib/store/StoresContext';
import {removeRoutes} from '../../navigation/removeRoutes';
import type {RouteProps} from '../../navigation/routes';
import {InterceptMessage} from './InterceptMessage';

export function InterceptScreen({
  navigation,
  route,
}: RouteProps<'Intercept'>): ReactNode {
  const {t} = useTranslation();
  const appProtection = useAppProtection();
  const {packageName} = route.params;
  const label =
    useCollection('protectedApps').find(app => app.packageName === packageName)
      ?.label ?? packageName;
  const closeScreen = (): void => removeRoutes(navigation, ['Intercept']);
  const offer = useGraceOffer({packageName, label}, closeScreen);
  const {platformId, status} = offer.access;

  function goToLauncher(): void {
    appProtection.goToLauncher();
    closeScreen();
  }
  useHardwareBack(goToLauncher);

  /** Ends a paused session, so that two are never mounted. Editors stay in the stack with their text. */
  function openWithPurpose(): void {
    removeRoutes(navigation, ['Session', 'PurposePicker', 'Intercept']);
    if (platformId) {
      navigation.navigate('PurposePicker', {platformId});
    } else {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }

  const isRoutineActive = status === 'routineActive';
  const footer = (
    <>
      <Button
        variant={isRoutineActive ? 'neutral' : 'filled'}
        label={t('protection.intercept.openWithPurpose')}
        onPress={openWithPurpose}
      />
      <Button
        variant={isRoutineActive ? 'filled' : 'neutral'}
        label={t('common.close')}
        onPress={goToLauncher}
      />
      {!offer.refusal && <Button variant="text" {...offer.continueButton} />}
    </>
  );
  return (
    <BrandScreen footer={footer}>
      <InterceptMessage packageName={packageName} name={label} offer={offer} />
    </BrandScreen>
  );
}
