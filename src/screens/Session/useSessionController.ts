import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useServices} from '../../lib/services/ServicesContext';
import {useStores} from '../../lib/store/StoresContext';
import type {SessionRequest} from '../../types/session';
import {SessionController} from './SessionController';

interface SessionStatus {
  session: SessionController;
  /** The timer ended, or a routine started. */
  isStopped: boolean;
  isRunning: boolean;
}

/** Runs a session from mount to unmount, so that every way of leaving the screen ends it. */
export function useSessionController(request: SessionRequest): SessionStatus {
  const services = useServices();
  const {device} = services;
  const stores = useStores();
  const [session] = useState(
    () => new SessionController(request, services, stores),
  );
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isStopped = useStore(session.state, state => state.stopReason !== null);
  const isRunning = isForeground && isFocused && !isStopped;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const releaseScreen = device.keepScreenAwake();
    session.resumeTimer();
    return () => {
      session.pauseTimer();
      releaseScreen();
    };
  }, [device, isRunning, session]);

  // Cleanups run in order of declaration, so the timer is paused by now.
  useEffect(() => () => session.endSession(), [session]);

  useEffect(() => {
    if (isStopped) {
      device.playLightHaptic();
    }
  }, [device, isStopped]);

  return {session, isStopped, isRunning};
}
