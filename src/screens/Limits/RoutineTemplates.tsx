import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {PillLabel} from '../../components/PillLabel';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {useTargetOptions} from '../../hooks/useTargetOptions';
import {setTargetsSelected} from '../../lib/routines/targets';
import {
  createRoutineFromTemplate,
  TEMPLATE_SCHEDULES,
} from '../../lib/routines/templates';
import {useServices} from '../../lib/services/ServicesContext';
import {ROUTINE_ICONS} from '../../styles/routineIcons';
import {CARD_PADDING} from '../../styles/tokens';
import {ROUTINE_KINDS, type RoutineKind} from '../../types/routine';

/** The empty state of the routine list. */
export function RoutineTemplates(): ReactNode {
  const {t} = useTranslation();
  return (
    <ListGroup>
      <View style={styles.introduction}>
        <Text variant="rowTitle">{t('routines.empty.title')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('routines.empty.message')}
        </Text>
      </View>
      {ROUTINE_KINDS.map(kind => (
        <TemplateRow key={kind} kind={kind} />
      ))}
    </ListGroup>
  );
}

function TemplateRow({kind}: {kind: RoutineKind}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWallTime} = useFormatter();
  const {device} = useServices();
  const {saveRoutine} = useStrictModeActions();
  const targetOptions = useTargetOptions();
  // One id per row keeps a double tap from adding two routines.
  const [id] = useState(() => device.createUuid());

  const {startTime, endTime} = TEMPLATE_SCHEDULES[kind];
  const name = t(`routines.kinds.${kind}.templateName`);
  const summary = t(`routines.kinds.${kind}.templateSummary`, {
    timeRange: t('routines.timeRange', {
      start: formatWallTime(startTime),
      end: formatWallTime(endTime),
    }),
  });

  function addRoutine(): void {
    if (targetOptions.length === 0) {
      navigation.navigate('Platforms');
      return;
    }
    const routine = createRoutineFromTemplate({id, name, kind});
    saveRoutine({
      ...routine,
      ...setTargetsSelected(routine, targetOptions, true),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={summary}
      aria-label={t('routines.empty.addTemplate', {name, summary})}
      leading={<IconTile icon={ROUTINE_ICONS[kind]} tone="routine" />}
      trailing={<PillLabel label={t('common.add')} />}
      onPress={addRoutine}
    />
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 2, paddingVertical: CARD_PADDING},
});
