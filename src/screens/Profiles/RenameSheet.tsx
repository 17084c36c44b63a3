import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {useProfileLabelField} from '../../hooks/useProfileLabelField';
import {upsertById} from '../../lib/arrays';
import {getPlatformProfiles} from '../../lib/profiles/profiles';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import type {Profile} from '../../types/profile';

interface RenameSheetProps {
  profile: Profile;
  onClose(): void;
}

export function RenameSheet({profile, onClose}: RenameSheetProps): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const otherProfiles = getPlatformProfiles(
    useCollection('profiles'),
    profile.platformId,
  ).filter(({id}) => id !== profile.id);

  function saveLabel(label: string): void {
    stores.profiles.updateValue(profiles =>
      upsertById(profiles, {...profile, label}),
    );
    onClose();
  }

  const {fieldProps, submitLabel} = useProfileLabelField(
    profile.label,
    otherProfiles,
    saveLabel,
  );
  return (
    <Sheet title={t('profiles.label.renameTitle')} onDismiss={onClose}>
      <TextField autoFocus {...fieldProps} />
      <Button label={t('common.save')} onPress={submitLabel} />
    </Sheet>
  );
}
