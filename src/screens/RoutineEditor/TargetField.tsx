import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {TargetIcon} from '../../components/TargetIcon';
import {Text} from '../../components/Text';
import {
  isTargetSelected,
  setTargetsSelected,
  toggleTarget,
  type TargetIds,
  type TargetOption,
} from '../../lib/routines/targets';

interface TargetFieldProps {
  options: readonly TargetOption[];
  value: TargetIds;
  onChange(value: TargetIds): void;
}

export function TargetField({
  options,
  value,
  onChange,
}: TargetFieldProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const platformOptions = options.filter(({kind}) => kind === 'platform');
  const appOptions = options.filter(({kind}) => kind === 'app');
  const areAllSelected = options.every(option =>
    isTargetSelected(value, option),
  );
  const toggleAllAction = {
    label: t(areAllSelected ? 'routines.clearAll' : 'routines.selectAll'),
    onPress: () =>
      onChange(setTargetsSelected(value, options, !areAllSelected)),
  };

  function renderOption(option: TargetOption): ReactNode {
    const {kind, id, name} = option;
    return (
      <Chip
        key={id}
        role="checkbox"
        label={kind === 'app' ? t('routines.appName', {name}) : name}
        leading={<TargetIcon targetId={id} size={22} />}
        selected={isTargetSelected(value, option)}
        onPress={() => onChange(toggleTarget(value, option, options))}
        style={styles.chip}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('routines.targets')}
        action={options.length > 1 ? toggleAllAction : undefined}
      />
      <View style={styles.chips}>
        {platformOptions.map(renderOption)}
        {platformOptions.length === 0 && (
          <Chip
            role="button"
            label={t('limits.addPlatform')}
            leading={<Icon icon={faPlus} size={14} />}
            onPress={() => navigation.navigate('Platforms')}
          />
        )}
      </View>
      {appOptions.length > 0 && (
        <>
          <Text variant="label" color="onSurfaceVariant">
            {t('routines.protectedApps')}
          </Text>
          <View style={styles.chips}>{appOptions.map(renderOption)}</View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {gap: 6, paddingHorizontal: 10},
});
