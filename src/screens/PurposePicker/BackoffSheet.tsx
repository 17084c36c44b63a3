import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PlatformIcon} from '../../components/PlatformIcon';
import {ProgressRing} from '../../components/ProgressRing';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useBackoff} from '../../hooks/useBackoff';
import {GAP} from '../../styles/tokens';
import type {SessionRequest} from '../../types/session';

interface BackoffSheetProps {
  request: SessionRequest;
  onOpen(request: SessionRequest): void;
  onClose(): void;
}

export function BackoffSheet({
  request,
  onOpen,
  onClose,
}: BackoffSheetProps): ReactNode {
  const {t} = useTranslation();
  const {remainingSeconds, progress} = useBackoff('overLimitSession');
  const isWaiting = remainingSeconds > 0;
  return (
    <Sheet onDismiss={onClose}>
      <View style={styles.message}>
        <ProgressRing progress={progress} size={132} strokeWidth={8}>
          <PlatformIcon platformId={request.platformId} size={56} />
        </ProgressRing>
        <Text role="heading" variant="title" align="center">
          {t('picker.backoff.title')}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('picker.backoff.message')}
        </Text>
      </View>
      <Button label={t('picker.backoff.leave')} onPress={onClose} />
      <Button
        variant="text"
        label={
          isWaiting
            ? t('picker.backoff.waiting', {seconds: remainingSeconds})
            : t('picker.backoff.open')
        }
        disabled={isWaiting}
        onPress={() => onOpen(request)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: GAP, paddingVertical: 8},
});
