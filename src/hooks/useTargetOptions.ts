import {getTargetOptions, type TargetOption} from '../lib/routines/targets';
import {useCollection, useConfig} from '../lib/store/StoresContext';

/** The platforms and protected apps that a routine can pause. */
export function useTargetOptions(): TargetOption[] {
  return getTargetOptions(
    useConfig(),
    useCollection('platforms'),
    useCollection('protectedApps'),
  );
}
