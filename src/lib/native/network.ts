import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Network} from '../services/system';

export function createNetwork(): Network {
  // By default NetInfo polls a Google server on iOS to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({isConnected}) =>
    onlineStore.setState(isConnected !== false),
  );
  return {
    isOnline: onlineStore.getState,
    subscribe: listener =>
      onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
