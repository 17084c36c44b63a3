import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {getPlatformConfig} from '../lib/config/appConfig';
import {listPlatformChoices} from '../lib/platforms/platformChoices';
import {useCollection, useConfig} from '../lib/store/StoresContext';
import {SCREEN_PADDING} from '../styles/tokens';
import type {PlatformId} from '../types/identifiers';
import {Chip} from './Chip';
import {PlatformIcon} from './PlatformIcon';

interface PlatformChipsProps {
  role: 'radio' | 'checkbox';
  selectedId: PlatformId | null;
  onPress(platformId: PlatformId): void;
}

/** Every platform, in a row that scrolls across the screen padding of its parent. */
export function PlatformChips({
  role,
  selectedId,
  onPress,
}: PlatformChipsProps): ReactNode {
  const config = useConfig();
  const platforms = useCollection('platforms');
  // The order is fixed at mount, so that a chip does not move when it is pressed.
  const [platformIds] = useState(() =>
    listPlatformChoices(platforms, selectedId),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {platformIds.map(id => (
        <Chip
          key={id}
          role={role}
          label={getPlatformConfig(config, id).name}
          leading={<PlatformIcon platformId={id} size={22} />}
          selected={id === selectedId}
          onPress={() => onPress(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING},
  chips: {gap: 8, paddingHorizontal: SCREEN_PADDING},
});
