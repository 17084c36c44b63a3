import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useShowSnackbar} from '../../components/Snackbar';
import {getContainerIds} from '../../lib/profiles/containers';
import {readProfileData} from '../../lib/store/profileData';
import {useStoresContext} from '../../lib/store/StoresContext';

export function DeleteAllRow(): ReactNode {
  const {t} = useTranslation();
  const {stores, commitJournalEntry} = useStoresContext();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData(): void {
    setIsConfirming(false);
    const containerIds = getContainerIds(readProfileData(stores));
    commitJournalEntry({kind: 'wipe', containerIds}).catch(() =>
      showSnackbar({text: t('settings.deleteAll.failed')}),
    );
  }

  return (
    <>
      <ListRow
        title={t('settings.deleteAll.row')}
        titleColor="error"
        leading={<IconTile icon={faTrash} tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
