import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Badge} from '../../components/Badge';
import {BrandScreen} from '../../components/BrandScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useShowSnackbar} from '../../components/Snackbar';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {useProStatus} from '../../hooks/useProStatus';
import type {ProStatus} from '../../lib/entitlement/entitlement';
import type {RouteProps} from '../../navigation/routes';
import {BenefitList} from './BenefitList';
import {PaywallFooter} from './PaywallFooter';
import {PaywallNotice, type NoticeKind} from './PaywallNotice';
import {usePrice, type Price} from './usePrice';
import {useStoreActions} from './useStoreActions';

const HEADLINE_FEATURES = [
  'messages',
  'notifications',
  'post',
  'profile',
  'customRules',
  'customTheme',
] as const;

/** The notice that applies while no action has one to report. */
function getDefaultNotice(status: ProStatus, price: Price): NoticeKind | null {
  if (status.kind === 'unverified') {
    return 'unverified';
  }
  return status.kind !== 'active' && price.status === 'unavailable'
    ? 'storeUnavailable'
    : null;
}

export function PaywallScreen({
  navigation,
  route,
}: RouteProps<'Paywall'>): ReactNode {
  const {feature} = route.params;
  const {t} = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactScreen();
  const scrollRef = useRef<ScrollView>(null);
  const status = useProStatus();
  const {price, reloadPrice} = usePrice();
  const actions = useStoreActions();
  const isActive = status.kind === 'active';
  const notice = actions.notice ?? getDefaultNotice(status, price);
  const headline =
    status.kind === 'free'
      ? (HEADLINE_FEATURES.find(name => name === feature) ?? 'messages')
      : status.kind;

  // Returns to the locked item, also when Pro unlocks long after the purchase.
  useEffect(() => {
    if (feature && isActive && isFocused) {
      showSnackbar({text: t('pro.unlocked')});
      navigation.goBack();
    }
  }, [feature, isActive, isFocused, navigation, showSnackbar, t]);

  useEffect(() => {
    if (notice) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [notice]);

  return (
    <BrandScreen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          exit="close"
          trailing={<Badge label={t('pro.name')} tone="primary" />}
        />
      }
      footer={
        <PaywallFooter
          status={status}
          price={price}
          actions={actions}
          onReloadPrice={() => {
            actions.clearNotice();
            reloadPrice();
          }}
        />
      }>
      {notice && <PaywallNotice kind={notice} />}
      <View style={[styles.introduction, !isCompact && styles.spacious]}>
        <Text role="heading" variant={isCompact ? 'title' : 'hero'}>
          {t(`pro.headlines.${headline}`)}
        </Text>
        <Text color="onSurfaceVariant">
          {t(`pro.summaries.${status.kind}`)}
        </Text>
      </View>
      <BenefitList isUnlocked={isActive} />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 10},
  spacious: {marginTop: 14, marginBottom: 8},
});
