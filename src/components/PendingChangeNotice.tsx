import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useFormatter} from '../hooks/useFormatter';
import {useNow} from '../hooks/useNow';
import {usePendingChange} from '../hooks/usePendingChange';
import {cancelPendingChange} from '../lib/store/changes';
import {useStores} from '../lib/store/StoresContext';
import {useTheme} from '../styles/theme';
import {GAP, RADIUS} from '../styles/tokens';
import type {ChangeKey, PendingChange} from '../types/pendingChange';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

interface RecordProps extends ChangeKey {
  /** Names the record in the Cancel button's label for screen readers. */
  name: string;
}

/** The change that strict mode has deferred for a record, with Cancel. Renders nothing without one. */
export function PendingChangeNotice({
  name,
  style,
  ...key
}: RecordProps & {style?: StyleProp<ViewStyle>}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const stores = useStores();
  const pending = usePendingChange(key);
  if (!pending) {
    return null;
  }
  return (
    <View
      style={[
        styles.notice,
        {backgroundColor: colors.warningContainer},
        style,
      ]}>
      <Icon icon={faLock} size={13} color="warning" />
      <Text variant="caption" color="warning" style={styles.description}>
        <ChangeDescription pending={pending} />
      </Text>
      <TextButton
        label={t('common.cancel')}
        accessibilityLabel={t('strict.cancelChange', {name})}
        color="warning"
        onPress={() => cancelPendingChange(stores, key)}
      />
    </View>
  );
}

/** A row of a ListGroup, with its record's pending change below it. */
export function PendingChangeRow({
  children,
  ...record
}: RecordProps & {children: ReactNode}): ReactNode {
  return (
    <View>
      {children}
      <PendingChangeNotice {...record} style={styles.belowRow} />
    </View>
  );
}

function ChangeDescription({pending}: {pending: PendingChange}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatDuration} = useFormatter();
  const time = formatDateTime(new Date(pending.appliesAt), useNow());
  const {kind, value} = pending;

  if (value === null) {
    return t('strict.pending.removed', {time});
  }
  if (kind === 'strictMode' || (kind !== 'platformLimits' && !value.enabled)) {
    return t('strict.pending.turnsOff', {time});
  }
  switch (kind) {
    case 'routine':
      return t('strict.pending.routineChanges', {time});
    case 'customRule':
      return t('strict.pending.patternChanges', {time, pattern: value.pattern});
    default:
      return t('strict.pending.limitRises', {
        time,
        limit: formatDuration(value.dailyLimitMin),
      });
  }
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.tile,
  },
  description: {flex: 1, paddingVertical: 6},
  belowRow: {marginBottom: GAP},
});
