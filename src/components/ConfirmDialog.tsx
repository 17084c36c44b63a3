import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {GAP, SCREEN_PADDING} from '../styles/tokens';
import {Button} from './Button';
import {Text} from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves the confirm button alone, for a notice. */
  cancelLabel?: string | null;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="neutral"
                onPress={onCancel}
              />
            )}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {flexShrink: 1},
  content: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
  },
  actions: {gap: 8, marginTop: GAP},
});
