import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Button} from '../../components/Button';
import {TextButton} from '../../components/TextButton';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import type {ProStatus} from '../../lib/entitlement/entitlement';
import {SCREEN_PADDING} from '../../styles/tokens';
import {SubscriptionTerms} from './SubscriptionTerms';
import type {Price} from './usePrice';
import type {StoreActions} from './useStoreActions';

const MAIN_ACTIONS = {
  free: 'buy',
  expired: 'buy',
  unverified: 'checkAgain',
  active: 'manage',
} as const;

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

interface PaywallFooterProps {
  status: ProStatus;
  price: Price;
  actions: StoreActions;
  onReloadPrice(): void;
}

export function PaywallFooter({
  status,
  price,
  actions: {notice, runningAction, runAction},
  onReloadPrice,
}: PaywallFooterProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const mainAction = MAIN_ACTIONS[status.kind];
  const canBuy = price.status === 'loaded' && notice !== 'pending';
  return (
    <>
      {isCompact && <Divider bold style={styles.divider} />}
      {status.kind !== 'unverified' && (
        <SubscriptionTerms status={status} price={price} />
      )}
      {mainAction === 'buy' && price.status === 'unavailable' ? (
        <Button label={t('common.retry')} onPress={onReloadPrice} />
      ) : (
        <Button
          label={t(`pro.${mainAction}`)}
          disabled={mainAction === 'buy' && !canBuy}
          loading={runningAction === mainAction}
          onPress={() => runAction(mainAction)}
        />
      )}
      <View style={styles.links}>
        {status.kind !== 'active' && (
          <TextButton
            label={t(
              runningAction === 'restore' ? 'pro.restoring' : 'pro.restore',
            )}
            color="onSurface"
            onPress={() => runAction('restore')}
          />
        )}
        {LEGAL_DOCUMENTS.map(document => (
          <TextButton
            key={document}
            label={t(`pro.${document}`)}
            color="onSurfaceVariant"
            onPress={() => navigation.navigate('LegalDocument', {document})}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Marks the edge under which the benefits scroll.
  divider: {marginTop: -8, marginHorizontal: -SCREEN_PADDING},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 28,
    marginTop: -4,
    marginBottom: -8,
  },
});
