import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {TouchableCard} from '../../components/Card';
import {DraftIcon} from '../../components/DraftIcon';
import {SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {StatusMessage} from '../../components/StatusMessage';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {getDraftPreview, sortDrafts} from '../../lib/drafts/drafts';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import type {Draft} from '../../types/draft';

export function DraftList({onAdd}: {onAdd(): void}): ReactNode {
  const {t} = useTranslation();
  const drafts = useCollection('drafts');
  const sortedDrafts = useMemo(() => sortDrafts(drafts), [drafts]);
  const now = useNow();
  return (
    <FlatList
      data={sortedDrafts}
      renderItem={({item}) => <DraftCard draft={item} now={now} />}
      ListEmptyComponent={
        <StatusMessage
          icon={faPenNib}
          title={t('plan.drafts.emptyTitle')}
          message={t('plan.drafts.emptyMessage')}
          action={{label: t('plan.drafts.emptyAction'), onPress: onAdd}}
        />
      }
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

function DraftCard({draft, now}: {draft: Draft; now: Date}): ReactNode {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const navigation = useNavigation();
  const config = useConfig();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('DraftEditor', {draftId: draft.id})}
      style={styles.card}>
      <View style={styles.header}>
        <DraftIcon draft={draft} size={26} />
        <Text variant="label" style={styles.platform}>
          {draft.platformId
            ? getPlatformConfig(config, draft.platformId).name
            : t('plan.drafts.noPlatform')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatDay(new Date(draft.updatedAt), now)}
        </Text>
      </View>
      <Text numberOfLines={3}>{getDraftPreview(draft)}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  platform: {flexGrow: 1},
});
