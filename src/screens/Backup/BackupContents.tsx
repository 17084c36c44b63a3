import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {Text} from '../../components/Text';
import {
  countRecords,
  type BackupData,
  type SectionName,
} from '../../lib/backup/backupFormat';
import {GAP} from '../../styles/tokens';

const SECTION_ICONS: Record<SectionName, IconDefinition> = {
  platforms: faHourglassHalf,
  protectedApps: faShieldHalved,
  routines: faMoon,
  customRules: faFilter,
  pins: faThumbtack,
  drafts: faPen,
  checkIns: faBell,
  usage: faChartSimple,
};

interface BackupContentsProps {
  data: BackupData;
  names: SectionName[];
}

export function BackupContents({data, names}: BackupContentsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {names.map(name => {
        const label = t(`backup.sections.${name}`);
        const count = countRecords(data, name);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('common.labelledValue', {label, value: count})}
            style={styles.row}>
            <IconTile
              icon={SECTION_ICONS[name]}
              tone={count > 0 ? 'primary' : 'neutral'}
              size={32}
            />
            <Text style={styles.label}>{label}</Text>
            <Text
              variant="section"
              color={count > 0 ? 'onSurface' : 'onSurfaceVariant'}>
              {count}
            </Text>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 8,
  },
  label: {flex: 1},
});
