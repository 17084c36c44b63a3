import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {useCollection} from '../lib/store/StoresContext';
import {createCustomTheme} from '../styles/customTheme';
import {DARK_THEME, LIGHT_THEME, type Theme} from '../styles/theme';
import type {Settings} from '../types/settings';
import {useIsPro} from './useIsPro';

/** The mode in effect: without Pro, a custom theme falls back to its base. */
export function useThemeMode(): Settings['theme'] {
  const {theme, customTheme} = useCollection('settings');
  const isPro = useIsPro();
  if (theme !== 'custom') {
    return theme;
  }
  if (!customTheme) {
    return 'system';
  }
  return isPro ? 'custom' : customTheme.base;
}

export function useSelectedTheme(): Theme {
  const {customTheme} = useCollection('settings');
  const mode = useThemeMode();
  const systemScheme = useColorScheme();
  return useMemo(() => {
    if (mode === 'custom' && customTheme) {
      return createCustomTheme(customTheme);
    }
    const scheme = mode === 'system' ? systemScheme : mode;
    return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  }, [customTheme, mode, systemScheme]);
}
