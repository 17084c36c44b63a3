import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {CheckMark} from '../../components/CheckMark';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {VirtualListGroup} from '../../components/VirtualListGroup';
import {matchesQuery} from '../../lib/matchesQuery';
import {listAppChoices} from '../../lib/protection/appChoices';
import type {InstalledApp} from '../../lib/services/appProtection';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import {GAP, SCREEN_PADDING} from '../../styles/tokens';

interface AppChoiceListProps {
  installedApps: readonly InstalledApp[];
  selectedPackages: readonly string[];
  onToggle(packageName: string): void;
}

export function AppChoiceList({
  installedApps,
  selectedPackages,
  onToggle,
}: AppChoiceListProps): ReactNode {
  const {t} = useTranslation();
  const config = useConfig();
  const protectedApps = useCollection('protectedApps');
  const [query, setQuery] = useState('');
  const choices = useMemo(
    () => listAppChoices(installedApps, protectedApps, config),
    [config, installedApps, protectedApps],
  );
  const matches = choices.filter(({label}) => matchesQuery(label, query));
  return (
    <>
      <View style={styles.search}>
        <TextField
          variant="inset"
          icon={faMagnifyingGlass}
          label={t('protection.picker.search')}
          placeholder={t('protection.picker.search')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <VirtualListGroup
        items={matches}
        getKey={app => app.packageName}
        renderRow={({packageName, label, iconUri}) => (
          <ListRow
            role="checkbox"
            aria-checked={selectedPackages.includes(packageName)}
            title={label}
            subtitle={
              iconUri === undefined && t('protection.picker.notInstalled')
            }
            leading={<AppIcon packageName={packageName} iconUri={iconUri} />}
            trailing={
              <CheckMark checked={selectedPackages.includes(packageName)} />
            }
            onPress={() => onToggle(packageName)}
          />
        )}
        footer={
          matches.length === 0 && (
            <Text
              color="onSurfaceVariant"
              align="center"
              style={styles.noMatches}>
              {t('protection.picker.noMatches')}
            </Text>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP},
  noMatches: {marginTop: SCREEN_PADDING},
});
