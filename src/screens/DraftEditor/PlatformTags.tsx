import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {PlatformIcon} from '../../components/PlatformIcon';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {listPlatformChoices} from '../../lib/drafts/drafts';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import {SCREEN_PADDING} from '../../styles/tokens';
import type {PlatformId} from '../../types/identifiers';

interface PlatformTagsProps {
  selectedId: PlatformId | null;
  /** Pressing the selected tag reports null. */
  onChange(platformId: PlatformId | null): void;
}

export function PlatformTags({
  selectedId,
  onChange,
}: PlatformTagsProps): ReactNode {
  const config = useConfig();
  const platforms = useCollection('platforms');
  // The order is fixed at mount, so that a tag does not move when it is pressed.
  const [platformIds] = useState(() =>
    listPlatformChoices(platforms, selectedId),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tags}>
      {platformIds.map(id => (
        <Chip
          key={id}
          role="checkbox"
          label={getPlatformConfig(config, id).name}
          leading={<PlatformIcon platformId={id} size={22} />}
          selected={id === selectedId}
          onPress={() => onChange(id === selectedId ? null : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING},
  tags: {gap: 8, paddingHorizontal: SCREEN_PADDING},
});
