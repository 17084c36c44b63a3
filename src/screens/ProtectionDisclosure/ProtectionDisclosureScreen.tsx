import {faUniversalAccess} from '@fortawesome/free-solid-svg-icons/faUniversalAccess';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ProtectionPrivacy} from '../../components/ProtectionPrivacy';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useAppProtection} from '../../hooks/useAppProtection';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {enableProtection} from '../../lib/store/protection';
import {useStores} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';

/** The disclosure and consent that Google Play requires before the accessibility settings open. */
export function ProtectionDisclosureScreen({
  navigation,
}: RouteProps<'ProtectionDisclosure'>): ReactNode {
  const {t} = useTranslation();
  const appProtection = useAppProtection();
  const stores = useStores();
  const isCompact = useIsCompactScreen();
  const closeScreen = (): void => navigation.popTo('AppProtection');

  function acceptDisclosure(): void {
    enableProtection(stores, appProtection);
    closeScreen();
  }

  const footer = (
    <>
      <Button
        label={t('protection.disclosure.accept')}
        onPress={acceptDisclosure}
      />
      <Button
        variant="neutral"
        label={t('protection.disclosure.decline')}
        onPress={closeScreen}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" />} footer={footer}>
      {!isCompact && <IconTile icon={faUniversalAccess} size={56} />}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
        {t('protection.disclosure.title')}
      </Text>
      <Text>{t('protection.disclosure.purpose')}</Text>
      <Text>{t('protection.disclosure.data')}</Text>
      <ProtectionPrivacy />
      <Text variant="caption" color="onSurfaceVariant">
        {t('protection.disclosure.steps')}
      </Text>
    </Screen>
  );
}
