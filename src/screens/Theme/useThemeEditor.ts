import {useEffect, useMemo, useState} from 'react';
import {useIsPro} from '../../hooks/useIsPro';
import {useThemeMode} from '../../hooks/useSelectedTheme';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import {
  ACCENT_COLORS,
  createCustomTheme,
  type CustomTheme,
} from '../../styles/customTheme';
import {useTheme, type Theme} from '../../styles/theme';
import type {Settings} from '../../types/settings';

interface ThemeEditor {
  mode: Settings['theme'];
  customTheme: CustomTheme;
  previewTheme: Theme;
  /** The custom theme shows in the preview only, until the user has Pro. */
  isLocked: boolean;
  selectMode(mode: Settings['theme']): void;
  selectCustomTheme(customTheme: CustomTheme): void;
}

export function useThemeEditor(): ThemeEditor {
  const stores = useStores();
  const settings = useCollection('settings');
  const isPro = useIsPro();
  const appMode = useThemeMode();
  const appTheme = useTheme();
  const [unsavedTheme, setUnsavedTheme] = useState<CustomTheme | null>(null);
  const customTheme = unsavedTheme ??
    settings.customTheme ?? {
      accentColor: ACCENT_COLORS[0].value,
      base: appTheme.dark ? 'dark' : 'light',
    };
  const previewTheme = useMemo(
    () => (unsavedTheme ? createCustomTheme(unsavedTheme) : appTheme),
    [appTheme, unsavedTheme],
  );

  // With Pro this saves at once; otherwise, when the user returns from a purchase.
  useEffect(() => {
    if (isPro && unsavedTheme) {
      stores.settings.updateValue(current => ({
        ...current,
        theme: 'custom',
        customTheme: unsavedTheme,
      }));
      setUnsavedTheme(null);
    }
  }, [isPro, stores, unsavedTheme]);

  function selectMode(mode: Settings['theme']): void {
    if (mode === 'custom') {
      setUnsavedTheme(customTheme);
      return;
    }
    setUnsavedTheme(null);
    stores.settings.updateValue(current => ({...current, theme: mode}));
  }

  return {
    mode: unsavedTheme ? 'custom' : appMode,
    customTheme,
    previewTheme,
    isLocked: !isPro && unsavedTheme !== null,
    selectMode,
    selectCustomTheme: setUnsavedTheme,
  };
}
