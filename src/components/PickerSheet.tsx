import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface PickerSheetProps {
  title: string;
  onClose(): void;
  /** One or more WheelPickers, whose changes apply at once. */
  children: ReactNode;
}

export function PickerSheet({
  title,
  onClose,
  children,
}: PickerSheetProps): ReactNode {
  const {t} = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet title={title} onDismiss={onClose}>
      <View style={styles.pickers}>{children}</View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pickers: {flexDirection: 'row', gap: 8, marginVertical: 4},
});
