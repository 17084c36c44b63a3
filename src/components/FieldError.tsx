import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

/** Renders nothing without a message. */
export function FieldError({message}: {message?: string | null}): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={faCircleExclamation} size={13} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', alignItems: 'center', gap: 8},
  message: {flex: 1},
});
