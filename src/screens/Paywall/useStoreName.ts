import {useTranslation} from 'react-i18next';
import {useServices} from '../../lib/services/ServicesContext';

export function useStoreName(): string {
  const {t} = useTranslation();
  return t(`pro.stores.${useServices().device.os}`);
}
