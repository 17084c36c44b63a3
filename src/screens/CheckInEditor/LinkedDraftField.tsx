import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {DraftIcon} from '../../components/DraftIcon';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {getDraftPreview} from '../../lib/drafts/drafts';
import {useCollection} from '../../lib/store/StoresContext';
import {DraftPickerSheet} from './DraftPickerSheet';

interface LinkedDraftFieldProps {
  draftId: string | null;
  onChange(draftId: string | null): void;
}

export function LinkedDraftField({
  draftId,
  onChange,
}: LinkedDraftFieldProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const drafts = useCollection('drafts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const draft = drafts.find(({id}) => id === draftId);
  const hasDrafts = drafts.length > 0;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDraft(id: string): void {
    onChange(id);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListGroup>
        {draft ? (
          <ListRow
            numberOfLines={1}
            title={getDraftPreview(draft)}
            subtitle={t('plan.checkIn.openDraft')}
            leading={<DraftIcon draft={draft} />}
            control={
              <IconButton
                variant="plain"
                icon={faLinkSlash}
                label={t('plan.checkIn.unlinkDraft')}
                onPress={() => onChange(null)}
              />
            }
            onPress={() =>
              navigation.navigate('DraftEditor', {draftId: draft.id})
            }
          />
        ) : (
          <ListRow
            showsChevron={hasDrafts}
            disabled={!hasDrafts}
            title={t('plan.checkIn.linkDraft')}
            subtitle={t(
              hasDrafts
                ? 'plan.checkIn.linkDraftHint'
                : 'plan.checkIn.noDraftsHint',
            )}
            leading={<IconTile icon={faLink} tone="neutral" />}
            onPress={openPicker}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <DraftPickerSheet
          onSelect={selectDraft}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
