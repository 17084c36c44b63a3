import {Platform} from 'react-native';

// 10.0.2.2 is the Android emulator's alias for the host's loopback address.
const DEVELOPMENT_SERVER_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

/**
 * Expo inlines the variable at build time. scripts/checkServerUrl.js fails a
 * release build without it, so only development uses the default.
 */
export function getServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL || DEVELOPMENT_SERVER_URL;
  return url.replace(/\/+$/, '');
}
