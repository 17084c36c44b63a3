import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ListGroupItem} from '../../components/ListGroupItem';
import {PlatformChips} from '../../components/PlatformChips';
import {Screen, SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {useIsPro} from '../../hooks/useIsPro';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {getEnabledPlatforms} from '../../lib/platforms/platforms';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {GAP, SCREEN_PADDING} from '../../styles/tokens';
import {PLATFORM_IDS} from '../../types/identifiers';
import {BuiltInRules} from './BuiltInRules';
import {NoRulesCard} from './NoRulesCard';
import {RuleRow} from './RuleRow';

export function BlockRulesScreen({
  navigation,
}: RouteProps<'BlockRules'>): ReactNode {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const [firstPlatform] = getEnabledPlatforms(useCollection('platforms'));
  const [platformId, setPlatformId] = useState(
    firstPlatform?.id ?? PLATFORM_IDS[0],
  );
  const platform = getPlatformConfig(useConfig(), platformId);
  const allRules = useCollection('customRules');
  // The newest rule comes first, where it is visible after saving.
  const rules = allRules
    .filter(rule => rule.platformId === platformId)
    .reverse();
  const newRuleAction = {
    label: t('rules.newRule'),
    onPress: () => navigation.navigate('RuleEditor', {platformId}),
  };

  const listHeader = (
    <View style={styles.listHeader}>
      {!isPro && allRules.length > 0 && (
        <Banner
          icon={faLock}
          tone="warning"
          title={t('rules.expired.title')}
          message={t('rules.expired.message')}
          action={{
            label: t('rules.expired.action'),
            onPress: () =>
              navigation.navigate('Paywall', {feature: 'customRules'}),
          }}
        />
      )}
      <SectionHeader
        title={t('rules.yourRules')}
        action={isPro && rules.length > 0 ? newRuleAction : undefined}
      />
    </View>
  );

  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title={t('rules.title')} exit="back" />}>
      <View
        role="radiogroup"
        aria-label={t('rules.platform')}
        style={styles.platforms}>
        <PlatformChips
          role="radio"
          selectedId={platformId}
          onPress={setPlatformId}
        />
      </View>
      <FlatList
        key={platformId}
        data={rules}
        renderItem={({item, index}) => (
          <ListGroupItem index={index} count={rules.length}>
            <RuleRow rule={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<NoRulesCard platform={platform} />}
        ListFooterComponent={<BuiltInRules platform={platform} />}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  platforms: {paddingHorizontal: SCREEN_PADDING, paddingBottom: 8},
  list: {gap: 0},
  listHeader: {gap: GAP, marginBottom: GAP},
  listFooter: {gap: GAP, marginTop: GAP},
});
