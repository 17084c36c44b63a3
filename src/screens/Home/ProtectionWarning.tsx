import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useProtectionState} from '../../hooks/useProtectionState';

/** Renders nothing unless protection was on and has stopped. */
export function ProtectionWarning(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {state} = useProtectionState();
  if (state !== 'revoked' && state !== 'disconnected') {
    return null;
  }
  return (
    <Banner
      icon={faTriangleExclamation}
      tone="warning"
      title={t('protection.warning.stoppedTitle')}
      message={t('protection.warning.stoppedMessage')}
      action={{
        label: t('protection.warning.fix'),
        onPress: () => navigation.navigate('AppProtection'),
      }}
    />
  );
}
