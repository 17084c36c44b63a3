import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useGraceOffer} from '../../hooks/useGraceOffer';
import type {ProtectedApp} from '../../types/protectedApp';

interface ProtectedAppSheetProps {
  app: ProtectedApp;
  onClose(): void;
}

/** Offers Continue for a protected app, or says when the app can open again. */
export function ProtectedAppSheet({
  app,
  onClose,
}: ProtectedAppSheetProps): ReactNode {
  const {t} = useTranslation();
  const {continueButton, refusal} = useGraceOffer(app, onClose);
  return (
    <Sheet title={t('protection.draft.title')} onDismiss={onClose}>
      <Text color="onSurfaceVariant">
        {refusal ?? t('protection.draft.message', {name: app.label})}
      </Text>
      {!refusal && <Button {...continueButton} />}
      <Button
        variant="neutral"
        label={t(refusal ? 'common.done' : 'protection.notNow')}
        onPress={onClose}
      />
    </Sheet>
  );
}
