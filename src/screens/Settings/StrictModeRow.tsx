import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {PendingChangeRow} from '../../components/PendingChangeNotice';
import {Switch} from '../../components/Switch';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {useCollection} from '../../lib/store/StoresContext';

export function StrictModeRow(): ReactNode {
  const {t} = useTranslation();
  const {strictMode} = useCollection('settings');
  const {setStrictMode} = useStrictModeActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('strict.title');

  function handleSwitch(isOn: boolean): void {
    if (isOn) {
      setIsConfirming(true);
    } else {
      setStrictMode(false);
    }
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    setStrictMode(true);
  }

  return (
    <PendingChangeRow kind="strictMode" recordId="settings" name={title}>
      <ListRow
        title={title}
        subtitle={t('strict.subtitle')}
        leading={<IconTile icon={faLock} />}
        control={
          <Switch label={title} value={strictMode} onChange={handleSwitch} />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('strict.confirm.title')}
          message={t('strict.confirm.message')}
          confirmLabel={t('strict.confirm.action')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </PendingChangeRow>
  );
}
