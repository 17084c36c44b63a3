import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {TargetIcon} from '../../components/TargetIcon';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import type {TargetOption} from '../../lib/routines/targets';
import {useTheme} from '../../styles/theme';
import {COMPACT_FONT_SCALE, RADIUS} from '../../styles/tokens';

const ITEM_SIZE = 24;
const MAX_ICON_COUNT = 4;

interface RoutineScopeProps {
  weekdays: readonly number[];
  targets: readonly TargetOption[];
}

/** The weekdays and targets of a routine, as letters and icons. */
export function RoutineScope({
  weekdays,
  targets,
}: RoutineScopeProps): ReactNode {
  const {colors} = useTheme();
  const formatter = useFormatter();
  return (
    <View style={styles.scope}>
      <View style={styles.items}>
        {formatter.weekdays.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <View
              key={weekday}
              style={[
                styles.weekday,
                {
                  backgroundColor: isSelected
                    ? colors.routineContainer
                    : colors.surface,
                },
              ]}>
              <Text
                variant="chip"
                color={isSelected ? 'routine' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatter.formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          );
        })}
      </View>
      <TargetIcons targets={targets} />
    </View>
  );
}

function TargetIcons({targets}: Pick<RoutineScopeProps, 'targets'>): ReactNode {
  const {t} = useTranslation();
  if (targets.length === 0) {
    return <Badge tone="warning" label={t('routines.noTargets')} />;
  }
  // A platform and its apps share one icon.
  const targetIds = [
    ...new Set(targets.map(({id, platformId}) => platformId ?? id)),
  ];
  const shownCount =
    targetIds.length > MAX_ICON_COUNT ? MAX_ICON_COUNT - 1 : targetIds.length;
  return (
    <View style={styles.items}>
      {targetIds.slice(0, shownCount).map(id => (
        <TargetIcon key={id} targetId={id} size={ITEM_SIZE} />
      ))}
      {shownCount < targetIds.length && (
        <Text variant="chip" color="onSurfaceVariant">
          {t('routines.moreTargets', {total: targetIds.length - shownCount})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
  items: {flexDirection: 'row', alignItems: 'center', gap: 4},
  weekday: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
