import {useStore} from 'zustand';
import {getProStatus, type ProStatus} from '../lib/entitlement/entitlement';
import {useCollection, useStores} from '../lib/store/StoresContext';

export function useProStatus(): ProStatus {
  const entitlement = useCollection('entitlement');
  const receiptStatus = useStore(useStores().receiptStatus);
  return getProStatus(entitlement, receiptStatus);
}
