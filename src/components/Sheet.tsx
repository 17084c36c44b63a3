import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnimatedProgress} from '../hooks/useAnimatedProgress';
import {useTheme} from '../styles/theme';
import {GAP, MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING} from '../styles/tokens';
import {KeyboardAvoider} from './KeyboardAvoider';
import {Text} from './Text';

const SLIDE_DISTANCE = 240;

interface SheetProps {
  title?: string;
  /** Called for the backdrop and for Android's Back. */
  onDismiss(): void;
  /** Pass false to ignore taps on the backdrop. */
  dismissesOnBackdrop?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onDismiss,
  dismissesOnBackdrop = true,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedProgress(1).interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  return (
    <Portal>
      <KeyboardAvoider>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={dismissesOnBackdrop}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.modal}
            contentContainerStyle={styles.shrink}>
            <Animated.View
              style={[
                styles.sheet,
                {
                  backgroundColor: colors.surface,
                  paddingBottom: insets.bottom,
                  transform: [{translateY}],
                },
              ]}>
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {title ? (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                ) : null}
                {children}
              </ScrollView>
            </Animated.View>
          </Modal>
        </View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  // The padding leaves some backdrop to tap above the tallest sheet.
  modal: {
    justifyContent: 'flex-end',
    marginBottom: 0,
    paddingTop: MIN_TOUCH_SIZE,
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: {
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 24,
    paddingBottom: GAP,
  },
});
