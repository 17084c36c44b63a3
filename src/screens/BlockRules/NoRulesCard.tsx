import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useIsPro} from '../../hooks/useIsPro';
import type {PlatformConfig} from '../../lib/config/appConfig';

export function NoRulesCard({platform}: {platform: PlatformConfig}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Card style={styles.card}>
      <IconTile icon={faFilter} size={52} />
      <Text variant="section" align="center" style={styles.title}>
        {t('rules.empty.title')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t('rules.empty.message', {platform: platform.name})}
      </Text>
      {isPro ? (
        <Button
          label={t('rules.empty.add')}
          onPress={() =>
            navigation.navigate('RuleEditor', {platformId: platform.id})
          }
          style={styles.button}
        />
      ) : (
        <Button
          label={t('rules.empty.unlock')}
          icon={faLock}
          onPress={() =>
            navigation.navigate('Paywall', {feature: 'customRules'})
          }
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 4, paddingTop: 20},
  title: {marginTop: 6},
  button: {alignSelf: 'stretch', marginTop: 10},
});
