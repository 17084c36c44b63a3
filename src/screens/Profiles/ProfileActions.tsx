import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faRightToBracket} from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {Profile} from '../../types/profile';
import type {ProfileEntry} from './ProfileRow';
import {RenameSheet} from './RenameSheet';
import {SignOutDialog} from './SignOutDialog';

interface ProfileActionsProps {
  entry: ProfileEntry;
  onClose(): void;
}

/** The menu of one row, and then the sheet or dialog of the chosen action. */
export function ProfileActions({
  entry,
  onClose,
}: ProfileActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<'rename' | 'signOut' | 'delete' | null>(
    null,
  );
  const {profile} = entry;

  function openSignIn({id, platformId}: Profile): void {
    onClose();
    navigation.navigate('SignIn', {platformId, profileId: id});
  }

  if (action === 'rename' && profile) {
    return <RenameSheet profile={profile} onClose={onClose} />;
  }
  if (action === 'signOut' || action === 'delete') {
    return <SignOutDialog entry={entry} action={action} onClose={onClose} />;
  }
  return (
    <Sheet title={entry.label} onDismiss={onClose}>
      <View>
        {profile && (
          <ListRow
            title={t('profiles.actions.rename')}
            leading={<IconTile icon={faPen} />}
            onPress={() => setAction('rename')}
          />
        )}
        {profile && !profile.signedIn ? (
          <ListRow
            title={t('profiles.actions.signIn')}
            leading={<IconTile icon={faRightToBracket} />}
            onPress={() => openSignIn(profile)}
          />
        ) : (
          <ListRow
            title={t('profiles.actions.signOut')}
            leading={<IconTile icon={faRightFromBracket} />}
            onPress={() => setAction('signOut')}
          />
        )}
        {profile && (
          <ListRow
            title={t('profiles.actions.delete')}
            titleColor="error"
            leading={<IconTile icon={faTrash} tone="error" />}
            onPress={() => setAction('delete')}
          />
        )}
      </View>
    </Sheet>
  );
}
