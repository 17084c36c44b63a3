import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StatusMessage';
import {useServices} from '../../lib/services/ServicesContext';
import {LanguageProvider} from '../../providers/LanguageProvider';
import {ThemeProvider} from '../../providers/ThemeProvider';
import {DARK_THEME, LIGHT_THEME} from '../../styles/theme';

interface FailureScreenProps {
  cause: 'unreadable' | 'newerVersion' | 'renderError';
  onRetry(): void;
}

/** Follows the system's language and theme, because the stored settings may be unavailable. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const {device} = useServices();
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <LanguageProvider setting="system">
      <ThemeProvider theme={theme}>
        <FailureMessage {...props} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

function FailureMessage({cause, onRetry}: FailureScreenProps): ReactNode {
  const {t} = useTranslation();
  const label = t(cause === 'renderError' ? 'launch.restart' : 'common.retry');
  return (
    <Screen footer={<Button label={label} onPress={onRetry} />}>
      <StatusMessage
        icon={faTriangleExclamation}
        tone="warning"
        title={t(`launch.${cause}.title`)}
        message={t(`launch.${cause}.message`)}
      />
    </Screen>
  );
}
