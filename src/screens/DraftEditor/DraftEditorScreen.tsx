import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {DiscardGuard} from '../../components/DiscardGuard';
import {FieldError} from '../../components/FieldError';
import {IconButton} from '../../components/IconButton';
import {PlatformChips} from '../../components/PlatformChips';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useShowSnackbar} from '../../components/Snackbar';
import {Text} from '../../components/Text';
import {exceedsDraftLimit} from '../../lib/drafts/drafts';
import {useServices} from '../../lib/services/ServicesContext';
import {deleteDraft} from '../../lib/store/deleteDraft';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import type {PlatformId} from '../../types/identifiers';
import {MAX_DRAFT_COUNT, MAX_DRAFT_LENGTH} from '../../types/inputLimits';
import {CaptionField} from './CaptionField';
import {CopyShareButtons} from './CopyShareButtons';
import {OpenOfficialAppButton} from './OpenOfficialAppButton';
import {useDraftAutosave} from './useDraftAutosave';

export function DraftEditorScreen({
  route,
}: RouteProps<'DraftEditor'>): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const [id] = useState(() => route.params.draftId ?? device.createUuid());
  const [isDeleted, setIsDeleted] = useState(false);
  const isAtLimit = exceedsDraftLimit(useCollection('drafts'), id);
  const {storedDraft, content, error, status, updateContent, flushEdit} =
    useDraftAutosave(id);
  const hasText = content.text.trim() !== '';

  function togglePlatform(platformId: PlatformId): void {
    updateContent({
      platformId: platformId === content.platformId ? null : platformId,
    });
  }

  function handleDelete(): void {
    // Undo then restores the latest text.
    flushEdit();
    const undoDelete = deleteDraft(stores, id);
    showSnackbar({
      text: t('plan.drafts.deleted'),
      action: {label: t('common.undo'), onPress: undoDelete},
    });
    setIsDeleted(true);
  }

  const header = (
    <ScreenHeader
      exit="close"
      title={t('plan.draft.title')}
      trailing={
        storedDraft && (
          <IconButton
            icon={faTrash}
            label={t('plan.draft.delete')}
            onPress={handleDelete}
          />
        )
      }
    />
  );
  return (
    <Screen
      header={header}
      footer={<OpenOfficialAppButton content={content} disabled={!hasText} />}>
      {isAtLimit && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          title={t('plan.draft.limitTitle', {max: MAX_DRAFT_COUNT})}
          message={t('plan.draft.limitMessage')}
        />
      )}
      <PlatformChips
        role="checkbox"
        selectedId={content.platformId}
        onPress={togglePlatform}
      />
      <CaptionField
        text={content.text}
        status={status}
        autoFocus={!route.params.draftId}
        onChangeText={text => updateContent({text})}
      />
      {(error === 'required' || error === 'tooLong') && (
        <FieldError
          message={t(`plan.draft.${error}`, {max: MAX_DRAFT_LENGTH})}
        />
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('plan.draft.publishNotice')}
      </Text>
      <CopyShareButtons text={content.text} disabled={!hasText} />
      <DiscardGuard hasChanges={error !== null} isFinished={isDeleted} />
    </Screen>
  );
}
