import type {ReactNode} from 'react';
import {SnackbarProvider} from './components/Snackbar';
import {useSelectedTheme} from './hooks/useSelectedTheme';
import type {Services} from './lib/services/services';
import {ServicesContext} from './lib/services/ServicesContext';
import {useCollection} from './lib/store/StoresContext';
import {Navigation} from './navigation/Navigation';
import {LanguageProvider} from './providers/LanguageProvider';
import {StoresProvider} from './providers/StoresProvider';
import {ThemeProvider} from './providers/ThemeProvider';
import {ErrorBoundary} from './screens/Launch/ErrorBoundary';
import {StorageNotices} from './screens/Launch/StorageNotices';

/** The entry point supplies `services` and the safe area context. */
export function App({services}: {services: Services}): ReactNode {
  return (
    <ServicesContext value={services}>
      <SnackbarProvider>
        <StoresProvider>
          <ErrorBoundary>
            <LoadedApp />
          </ErrorBoundary>
        </StoresProvider>
      </SnackbarProvider>
    </ServicesContext>
  );
}

function LoadedApp(): ReactNode {
  const {language} = useCollection('settings');
  const theme = useSelectedTheme();
  return (
    <LanguageProvider setting={language}>
      <ThemeProvider theme={theme}>
        <Navigation />
        <StorageNotices />
      </ThemeProvider>
    </LanguageProvider>
  );
}
