import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DraftIcon} from '../../components/DraftIcon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {getDraftPreview, searchDrafts} from '../../lib/drafts/drafts';
import {useCollection} from '../../lib/store/StoresContext';

/** The sheet is not virtualized, so further drafts are found by searching. */
const MAX_ROW_COUNT = 6;

interface DraftPickerSheetProps {
  onSelect(draftId: string): void;
  onClose(): void;
}

export function DraftPickerSheet({
  onSelect,
  onClose,
}: DraftPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const drafts = useCollection('drafts');
  const [query, setQuery] = useState('');
  const matches = searchDrafts(drafts, query);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <Sheet title={t('plan.checkIn.linkDraft')} onDismiss={onClose}>
      {drafts.length > MAX_ROW_COUNT && (
        <TextField
          variant="inset"
          icon={faMagnifyingGlass}
          label={t('plan.checkIn.searchDrafts')}
          placeholder={t('plan.checkIn.searchDrafts')}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ListGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(draft => (
          <ListRow
            key={draft.id}
            numberOfLines={2}
            title={getDraftPreview(draft)}
            leading={<DraftIcon draft={draft} />}
            onPress={() => onSelect(draft.id)}
          />
        ))}
      </ListGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {hiddenCount > 0
            ? t('plan.checkIn.moreDrafts', {count: hiddenCount})
            : t('plan.checkIn.noMatchingDrafts')}
        </Text>
      )}
    </Sheet>
  );
}
