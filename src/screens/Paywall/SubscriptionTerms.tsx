import type {ReactNode} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import type {ProStatus} from '../../lib/entitlement/entitlement';
import {useTheme} from '../../styles/theme';
import {TEXT_STYLES} from '../../styles/typography';
import type {Price} from './usePrice';
import {useStoreName} from './useStoreName';

interface SubscriptionTermsProps {
  status: ProStatus;
  price: Price;
}

/** The price, or the end of the paid period, above the renewal terms. */
export function SubscriptionTerms({
  status,
  price,
}: SubscriptionTermsProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const store = useStoreName();
  return (
    <View style={styles.terms}>
      {status.kind === 'active' ? (
        <Text variant="section" align="center">
          {t('pro.paidUntil', {
            date: formatDate(status.expiresAt, {
              year: 'numeric',
              month: 'long',
              day: 'numeric',
            }),
          })}
        </Text>
      ) : (
        <PriceLine price={price} />
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('pro.renewalTerms', {store})}
      </Text>
    </View>
  );
}

function PriceLine({price}: {price: Price}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  switch (price.status) {
    case 'unavailable':
      return null;
    case 'loading':
      return (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />
          <Text color="onSurfaceVariant">{t('pro.priceLoading')}</Text>
        </View>
      );
    case 'loaded':
      return (
        <Text color="onSurfaceVariant" align="center" style={styles.price}>
          <Trans
            i18nKey="pro.price"
            values={{price: price.text}}
            components={{amount: <Text variant="heading" />}}
          />
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  terms: {gap: 2, marginBottom: 4},
  price: {lineHeight: TEXT_STYLES.heading.lineHeight},
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TEXT_STYLES.heading.lineHeight,
  },
});
