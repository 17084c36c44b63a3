import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {GAP} from '../../styles/tokens';
import {StepProgress} from './StepProgress';

interface StepScreenProps {
  step: number;
  title: string;
  message: string;
  continueLabel: string;
  canContinue?: boolean;
  onContinue(): void;
  children: ReactNode;
}

export function StepScreen({
  step,
  title,
  message,
  continueLabel,
  canContinue = true,
  onContinue,
  children,
}: StepScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<StepProgress step={step} />}
      footer={
        <View style={styles.actions}>
          <IconButton
            icon={faArrowLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <Button
            label={continueLabel}
            disabled={!canContinue}
            onPress={onContinue}
            style={styles.continue}
          />
        </View>
      }>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  continue: {flex: 1},
  message: {marginTop: -4, marginBottom: 6},
});
