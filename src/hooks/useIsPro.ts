import {useStore} from 'zustand';
import {useStores} from '../lib/store/StoresContext';

/** Turns false at expiry, once useEntitlementSync has found no renewal. */
export function useIsPro(): boolean {
  return useStore(
    useStores().entitlement.state,
    entitlement => entitlement?.pro === true,
  );
}
