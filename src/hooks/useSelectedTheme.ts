import {useColorScheme} from 'react-native';
import {useCollection} from '../lib/store/StoresContext';
import {DARK_THEME, LIGHT_THEME, type Theme} from '../styles/theme';

export function useSelectedTheme(): Theme {
  const {theme} = useCollection('settings');
  const systemScheme = useColorScheme();
  const scheme = theme === 'system' ? systemScheme : theme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
