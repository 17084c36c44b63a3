import {useTranslation} from 'react-i18next';
import {useShowSnackbar} from '../components/Snackbar';
import {upsertById} from '../lib/arrays';
import {useStores} from '../lib/store/StoresContext';
import type {CheckIn} from '../types/checkIn';

/** The function deletes check-ins and offers Undo. */
export function useDeleteCheckIns(): (deleted: readonly CheckIn[]) => void {
  const {t} = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();

  return deleted => {
    const deletedIds = new Set(deleted.map(({id}) => id));
    stores.checkIns.updateValue(checkIns =>
      checkIns.filter(({id}) => !deletedIds.has(id)),
    );
    showSnackbar({
      text: t('plan.checkIns.deleted', {count: deleted.length}),
      action: {
        label: t('common.undo'),
        onPress: () =>
          stores.checkIns.updateValue(checkIns =>
            deleted.reduce<CheckIn[]>(upsertById, checkIns),
          ),
      },
    });
  };
}
