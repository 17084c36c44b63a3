import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useShowSnackbar} from '../../components/Snackbar';
import {useServices} from '../../lib/services/ServicesContext';
import {SCREEN_PADDING} from '../../styles/tokens';

interface CopyShareButtonsProps {
  text: string;
  disabled: boolean;
}

export function CopyShareButtons({
  text,
  disabled,
}: CopyShareButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showSnackbar = useShowSnackbar();
  const [isSharing, setIsSharing] = useState(false);

  function copyText(): void {
    sharing.copyText(text).then(
      () => showSnackbar({text: t('plan.draft.copied')}),
      () => showSnackbar({text: t('plan.draft.copyFailed')}),
    );
  }

  function shareText(): void {
    setIsSharing(true);
    sharing
      .shareText(text)
      .catch(() => showSnackbar({text: t('plan.draft.shareFailed')}))
      .finally(() => setIsSharing(false));
  }

  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon={faCopy}
        label={t('plan.draft.copy')}
        disabled={disabled}
        onPress={copyText}
        style={styles.button}
      />
      <Button
        variant="tonal"
        icon={faShareNodes}
        label={t('plan.draft.share')}
        disabled={disabled || isSharing}
        onPress={shareText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Adjoins the footer without being part of it, so that the keyboard leaves room for the text.
  row: {flexDirection: 'row', gap: 8, marginBottom: -SCREEN_PADDING},
  button: {flex: 1},
});
