import {useEffect, useState} from 'react';
import {useServices} from '../../lib/services/ServicesContext';

export type Price =
  {status: 'loading' | 'unavailable'} | {status: 'loaded'; text: string};

export function usePrice(): {price: Price; reloadPrice(): void} {
  const {billing} = useServices();
  const [price, setPrice] = useState<Price>({status: 'loading'});

  useEffect(() => {
    if (price.status === 'loading') {
      billing.getLocalizedPrice().then(
        text => setPrice({status: 'loaded', text}),
        () => setPrice({status: 'unavailable'}),
      );
    }
  }, [billing, price.status]);

  return {price, reloadPrice: () => setPrice({status: 'loading'})};
}
