import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function PasswordBanner(): ReactNode {
  const {t} = useTranslation();
  return (
    <Banner
      icon={faKey}
      tone="success"
      title={t('profiles.privacy.title')}
      message={t('profiles.privacy.message')}
    />
  );
}
