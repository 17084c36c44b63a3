import {requireNativeModule} from 'expo';

interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
  openSettings(): void;
}

/** Throws on iOS, where the module does not exist. */
export function getExactAlarmsModule(): ExactAlarmsModule {
  return requireNativeModule<ExactAlarmsModule>('ExactAlarms');
}
