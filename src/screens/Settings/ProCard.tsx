import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandSurface} from '../../components/BrandSurface';
import {PillLabel} from '../../components/PillLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useProStatus} from '../../hooks/useProStatus';
import {GAP} from '../../styles/tokens';

export function ProCard(): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useNavigation();
  const status = useProStatus();
  const summary =
    status.kind === 'active'
      ? t('pro.card.active.summary', {
          date: formatDate(status.expiresAt, {month: 'long', day: 'numeric'}),
        })
      : t(`pro.card.${status.kind}.summary`);
  return (
    <Touchable onPress={() => navigation.navigate('Paywall', {})}>
      <BrandSurface style={styles.card}>
        <View style={styles.text}>
          <Text variant="section">{t('pro.name')}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
        </View>
        <PillLabel label={t(`pro.card.${status.kind}.action`)} />
      </BrandSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 20,
    paddingVertical: 15,
    borderRadius: 24,
  },
  text: {flex: 1},
});
