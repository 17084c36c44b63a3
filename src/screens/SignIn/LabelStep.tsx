import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PasswordBanner} from '../../components/PasswordBanner';
import {PlatformIcon} from '../../components/PlatformIcon';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {useProfileLabelField} from '../../hooks/useProfileLabelField';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {suggestLabel} from '../../lib/profiles/profiles';
import {useConfig} from '../../lib/store/StoresContext';
import {GAP} from '../../styles/tokens';
import type {PlatformId} from '../../types/identifiers';
import type {Profile} from '../../types/profile';

interface LabelStepProps {
  platformId: PlatformId;
  otherProfiles: readonly Profile[];
  onSubmit(label: string): void;
}

export function LabelStep({
  platformId,
  otherProfiles,
  onSubmit,
}: LabelStepProps): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const {name} = getPlatformConfig(useConfig(), platformId);
  const suggestedLabel = suggestLabel(otherProfiles, ordinal =>
    ordinal === 1
      ? t('profiles.label.first')
      : t('profiles.label.numbered', {number: ordinal}),
  );
  const {fieldProps, submitLabel} = useProfileLabelField(
    suggestedLabel,
    otherProfiles,
    onSubmit,
  );
  return (
    <Screen
      header={
        <ScreenHeader exit="close" title={t('profiles.signIn.newProfile')} />
      }
      footer={<Button label={t('common.continue')} onPress={submitLabel} />}>
      <View style={styles.introduction}>
        {!isCompact && <PlatformIcon platformId={platformId} size={72} />}
        <Text role="heading" variant="heading" align="center">
          {t('profiles.signIn.heading', {platform: name})}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t('profiles.signIn.explanation')}
        </Text>
      </View>
      <TextField {...fieldProps} />
      <PasswordBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: GAP, paddingVertical: GAP},
});
