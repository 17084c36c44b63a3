import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {RADIUS, SCREEN_PADDING} from '../styles/tokens';
import type {Action} from './TextButton';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface SnackbarMessage {
  text: string;
  action?: Action;
}

type ShowSnackbar = (message: SnackbarMessage | null) => void;

const MessageContext = createContext<SnackbarMessage | null>(null);
const ShowContext = createContext<ShowSnackbar>(() => {});

/** Holds the message above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({children}: {children: ReactNode}): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return;
    }
    const durationMs = message.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timeout = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  return useContext(ShowContext);
}

/** Shows the current message at the bottom of its parent, on the focused screen. */
export function SnackbarSlot(): ReactNode {
  const message = useContext(MessageContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return message && isInNavigator && <FocusedSnackbar message={message} />;
}

function FocusedSnackbar({message}: {message: SnackbarMessage}): ReactNode {
  const showSnackbar = useShowSnackbar();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={message.action}
      onDismiss={() => showSnackbar(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}>
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {paddingBottom: 0},
  snackbar: {marginHorizontal: SCREEN_PADDING, borderRadius: RADIUS.control},
});
