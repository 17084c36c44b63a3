import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../lib/services/ServicesContext';
import {useShowSnackbar} from '../Snackbar';
import type {PageController} from './PageController';

/** Reloads a failed page when the connection returns. A loaded page is never reloaded: it can hold unsent text. */
export function usePageNetwork(page: PageController): {
  isOnline: boolean;
  retryLoad(): void;
} {
  const {t} = useTranslation();
  const {network} = useServices();
  const showSnackbar = useShowSnackbar();
  const [isOnline, setIsOnline] = useState(() => network.isOnline());

  useEffect(
    () =>
      network.subscribe(isNowOnline => {
        setIsOnline(isNowOnline);
        if (isNowOnline && page.state.getState().status === 'loadError') {
          page.dispatchEvent({type: 'retried'});
        }
      }),
    [network, page],
  );

  function retryLoad(): void {
    if (!isOnline) {
      showSnackbar({text: t('session.stillOffline')});
    }
    if (page.state.getState().status !== 'ready') {
      page.dispatchEvent({type: 'retried'});
    }
  }

  return {isOnline, retryLoad};
}
