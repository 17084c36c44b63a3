import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, SCREEN_PADDING} from '../styles/tokens';
import {KeyboardAvoider} from './KeyboardAvoider';
import {SnackbarSlot} from './Snackbar';

export interface ScreenProps {
  /** Stays above the content. Usually a ScreenHeader. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. Usually the main button. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualized list, and give it SCREEN_CONTENT_STYLE. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Lays a screen out clear of the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  scrolls = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.fill,
        {paddingTop: insets.top, paddingBottom: bottomInset},
      ]}>
      <KeyboardAvoider>
        {header}
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <SnackbarSlot />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: SCREEN_PADDING,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: GAP,
  },
});

export const SCREEN_CONTENT_STYLE = styles.content;
