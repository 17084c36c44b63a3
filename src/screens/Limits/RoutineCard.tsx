import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile, TILE_SIZE} from '../../components/IconTile';
import {PendingChangeNotice} from '../../components/PendingChangeNotice';
import {Switch} from '../../components/Switch';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {usePendingChange} from '../../hooks/usePendingChange';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {isRoutineActive} from '../../lib/routines/schedule';
import {isTargetSelected, type TargetOption} from '../../lib/routines/targets';
import {endsNextDay} from '../../lib/routines/windows';
import {ROUTINE_ICONS} from '../../styles/routineIcons';
import {CARD_PADDING, GAP} from '../../styles/tokens';
import type {Routine} from '../../types/routine';
import {RoutineScope} from './RoutineScope';

const SWITCH_CLEARANCE = 66;

interface RoutineCardProps {
  routine: Routine;
  targetOptions: readonly TargetOption[];
  now: Date;
}

export function RoutineCard({
  routine,
  targetOptions,
  now,
}: RoutineCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWallTime, formatWeekday} = useFormatter();
  const {saveRoutine} = useStrictModeActions();
  const pending = usePendingChange({kind: 'routine', recordId: routine.id});

  const isActive = isRoutineActive(routine, now);
  const targets = targetOptions.filter(option =>
    isTargetSelected(routine, option),
  );
  const timeRange = t(
    endsNextDay(routine) ? 'routines.timeRangeNextDay' : 'routines.timeRange',
    {
      start: formatWallTime(routine.startTime),
      end: formatWallTime(routine.endTime),
    },
  );
  const labelParts = [
    routine.name,
    ...(isActive ? [t('routines.activeNow')] : []),
    t(`routines.kinds.${routine.kind}.label`),
    timeRange,
    ...routine.weekdays.map(weekday => formatWeekday(weekday, 'long')),
    ...new Set(targets.map(({name}) => name)),
  ];

  return (
    <Card style={styles.stack}>
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={() =>
          navigation.navigate('RoutineEditor', {routineId: routine.id})
        }
        style={styles.stack}>
        <View style={styles.heading}>
          <IconTile icon={ROUTINE_ICONS[routine.kind]} tone="routine" />
          <View style={styles.text}>
            <Text variant="rowTitle">{routine.name}</Text>
            <View style={styles.details}>
              <Text variant="caption" color="onSurfaceVariant">
                {timeRange}
              </Text>
              {isActive && (
                <Text variant="chip" color="routine">
                  {t('routines.activeNow')}
                </Text>
              )}
            </View>
          </View>
        </View>
        <RoutineScope weekdays={routine.weekdays} targets={targets} />
      </Touchable>
      {/* Outside the button, so that screen readers reach it. */}
      <View style={styles.switch}>
        <Switch
          label={routine.name}
          value={routine.enabled}
          onChange={enabled =>
            saveRoutine({...(pending?.value ?? routine), enabled})
          }
        />
      </View>
      <PendingChangeNotice
        kind="routine"
        recordId={routine.id}
        name={routine.name}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: {gap: GAP},
  heading: {flexDirection: 'row', gap: GAP, paddingRight: SWITCH_CLEARANCE},
  text: {flex: 1},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  switch: {
    position: 'absolute',
    top: CARD_PADDING,
    right: CARD_PADDING,
    height: TILE_SIZE,
    justifyContent: 'center',
  },
});
