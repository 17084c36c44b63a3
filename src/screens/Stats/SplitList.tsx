import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {ProgressBar} from '../../components/ProgressBar';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import type {SplitEntry} from '../../lib/stats/splits';
import {GAP} from '../../styles/tokens';
import {useFormatUsedTime} from './useFormatUsedTime';

export const SPLIT_ICON_SIZE = 32;

interface SplitListProps {
  title: string;
  rows: readonly (SplitEntry<string> & {label: string; icon: ReactNode})[];
}

/** Renders nothing without rows. */
export function SplitList({title, rows}: SplitListProps): ReactNode {
  const {t} = useTranslation();
  const formatUsedTime = useFormatUsedTime();
  if (rows.length === 0) {
    return null;
  }
  const maxSeconds = Math.max(...rows.map(row => row.secondsUsed));
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {rows.map(({key, label, icon, secondsUsed}) => {
          const value = formatUsedTime(secondsUsed);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={t('common.labelledValue', {label, value})}
              style={styles.row}>
              {icon}
              <View style={styles.content}>
                <View style={styles.labels}>
                  <Text variant="rowTitle">{label}</Text>
                  <Text variant="caption" color="onSurfaceVariant">
                    {value}
                  </Text>
                </View>
                <ProgressBar progress={secondsUsed / maxSeconds} />
              </View>
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 11,
  },
  content: {flex: 1, gap: 4},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
