import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {FormatterContext} from '../hooks/useFormatter';
import {createI18n} from '../lib/i18n/createI18n';
import {createFormatter} from '../lib/i18n/formatter';
import {resolveLanguage, resolveLocaleTag} from '../lib/i18n/language';
import {useServices} from '../lib/services/ServicesContext';
import type {DeviceLocale} from '../lib/services/system';
import type {Settings} from '../types/settings';

interface LanguageProviderProps {
  setting: Settings['language'];
  children: ReactNode;
}

export function LanguageProvider({
  setting,
  children,
}: LanguageProviderProps): ReactNode {
  const locale = useDeviceLocale();
  const language = resolveLanguage(setting, locale.languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () =>
      createFormatter(
        resolveLocaleTag(language, locale.languageTags),
        locale,
        i18n.t,
      ),
    [i18n, language, locale],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

/** The system settings can change while the app is in the background. */
function useDeviceLocale(): DeviceLocale {
  const {appLifecycle, device} = useServices();
  const [locale, setLocale] = useState(() => device.getLocale());
  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        const nextLocale = device.getLocale();
        if (JSON.stringify(nextLocale) !== JSON.stringify(locale)) {
          setLocale(nextLocale);
        }
      }),
    [appLifecycle, device, locale],
  );
  return locale;
}
