import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCloudSun} from '@fortawesome/free-solid-svg-icons/faCloudSun';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faMugSaucer} from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../hooks/useFormatter';
import {useNow} from '../hooks/useNow';
import {useSaveCheckIn} from '../hooks/useSaveCheckIn';
import {listCheckInPresets} from '../lib/checkIns/presets';
import {useServices} from '../lib/services/ServicesContext';
import {useCollection} from '../lib/store/StoresContext';
import {checkInSchema} from '../types/checkIn';
import {MAX_CHECK_IN_COUNT} from '../types/inputLimits';
import {IconTile} from './IconTile';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

const PRESET_ICONS = {
  inAnHour: faClock,
  thisMorning: faMugSaucer,
  thisAfternoon: faCloudSun,
  thisEvening: faMoon,
  tomorrowMorning: faMugSaucer,
  tomorrowAfternoon: faCloudSun,
  tomorrowEvening: faMoon,
};

interface QuickCheckInSheetProps {
  note?: string;
  onClose(): void;
  /** Called after `onClose` when a preset was saved. */
  onSaved?(): void;
}

/** Plans a check-in in one tap. */
export function QuickCheckInSheet({
  note,
  onClose,
  onSaved,
}: QuickCheckInSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {device} = useServices();
  const navigation = useNavigation();
  const saveCheckIn = useSaveCheckIn();
  const checkIns = useCollection('checkIns');
  const now = useNow();
  // One id per sheet, so that a double tap saves one check-in.
  const [id] = useState(() => device.createUuid());

  function openEditor(): void {
    onClose();
    navigation.navigate('CheckInEditor', {note});
  }

  function savePreset(at: Date): void {
    const {data: checkIn} = checkInSchema.safeParse({
      id,
      at: at.toISOString(),
      note: note?.trim() || null,
      draftId: null,
      repeat: 'none',
      done: false,
    });
    if (!checkIn || checkIns.length >= MAX_CHECK_IN_COUNT) {
      // The editor names the exceeded limit and keeps the note.
      openEditor();
      return;
    }
    saveCheckIn(checkIn);
    onClose();
    onSaved?.();
  }

  return (
    <Sheet title={t('plan.quick.title')} onDismiss={onClose}>
      <Text color="onSurfaceVariant" numberOfLines={3}>
        {note || t('plan.quick.message')}
      </Text>
      <ListGroup>
        {listCheckInPresets(now).map(({name, at}) => (
          <ListRow
            key={name}
            title={t(`plan.quick.presets.${name}`)}
            leading={<IconTile icon={PRESET_ICONS[name]} />}
            trailing={
              <Text variant="label" color="onSurfaceVariant">
                {formatTime(at)}
              </Text>
            }
            onPress={() => savePreset(at)}
          />
        ))}
        <ListRow
          showsChevron
          title={t('plan.quick.otherTime')}
          leading={<IconTile icon={faCalendarDays} tone="neutral" />}
          onPress={openEditor}
        />
      </ListGroup>
    </Sheet>
  );
}
