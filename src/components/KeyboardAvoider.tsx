import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';

/** Fills its parent, less the keyboard. On Android, MainActivity already shrinks the root view. */
export function KeyboardAvoider({children}: {children: ReactNode}): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
