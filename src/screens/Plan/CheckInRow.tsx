import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {CheckMark} from '../../components/CheckMark';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {upsertById} from '../../lib/arrays';
import {
  canToggleDone,
  getOccurrenceStatus,
  setOccurrenceDone,
  type Occurrence,
} from '../../lib/checkIns/occurrences';
import {getDraftTitle} from '../../lib/drafts/drafts';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import {COMPACT_FONT_SCALE, GAP, MIN_TOUCH_SIZE} from '../../styles/tokens';

interface CheckInRowProps {
  occurrence: Occurrence;
  now: Date;
}

export function CheckInRow({occurrence, now}: CheckInRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatter();
  const navigation = useNavigation();
  const stores = useStores();
  const isCompact = useIsCompactScreen();
  const {checkIn, at} = occurrence;
  const draft = useCollection('drafts').find(({id}) => id === checkIn.draftId);
  const status = getOccurrenceStatus(occurrence, now);
  const isDone = status === 'done';
  const title = checkIn.note ?? t('plan.checkIn.title');
  const color = isDone ? 'onSurfaceVariant' : 'onSurface';

  function toggleDone(): void {
    stores.checkIns.updateValue(checkIns =>
      upsertById(checkIns, setOccurrenceDone(occurrence, !isDone)),
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('CheckInEditor', {checkInId: checkIn.id})
        }
        style={[styles.content, !isCompact && styles.timeBeside]}>
        <Text
          variant="label"
          color={isDone ? color : 'primary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.time}>
          {formatTime(at)}
        </Text>
        <View style={styles.details}>
          <Text
            variant="rowTitle"
            color={color}
            numberOfLines={2}
            style={isDone && styles.done}>
            {title}
          </Text>
          <View style={styles.badges}>
            {status === 'overdue' && (
              <Badge
                tone="warning"
                label={t('plan.checkIns.overdue', {day: formatDay(at, now)})}
              />
            )}
            <Badge
              tone="neutral"
              icon={checkIn.repeat === 'none' ? undefined : faRepeat}
              label={t(`plan.repeats.${checkIn.repeat}`)}
            />
            {draft && (
              <Badge tone="primary" icon={faPen} label={getDraftTitle(draft)} />
            )}
          </View>
        </View>
      </Touchable>
      {canToggleDone(occurrence, now) && (
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('plan.checkIns.doneLabel', {title})}
          onPress={toggleDone}
          style={styles.checkbox}>
          <CheckMark checked={isDone} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {flex: 1, paddingVertical: GAP},
  timeBeside: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  time: {minWidth: 64},
  details: {flexShrink: 1, gap: 4},
  done: {textDecorationLine: 'line-through'},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -GAP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
