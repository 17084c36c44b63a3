import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {RadioRow} from '../../components/RadioRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Capability} from '../../lib/config/appConfig';
import {
  GUEST_CHOICE,
  type ProfileChoice,
} from '../../lib/purposes/selectProfile';
import {useServices} from '../../lib/services/ServicesContext';
import {MIN_TOUCH_SIZE} from '../../styles/tokens';
import type {PickerForm} from './usePickerForm';

interface ProfileSelectorProps {
  capability: Capability;
  form: PickerForm;
}

export function ProfileSelector({
  capability,
  form,
}: ProfileSelectorProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {webContainers} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const selectedProfile = form.getProfile(capability);
  const label = t('picker.profile.label');
  const value = selectedProfile?.label ?? t('picker.profile.guest');
  // Without isolation, the guest container would hold the profile's cookies.
  const offersGuest =
    !capability.requiresProfile &&
    (!selectedProfile || webContainers.isIsolationSupported());

  function chooseProfile(profileChoice: ProfileChoice): void {
    form.setValues({profileChoice, ownHandle: null});
    setIsOpen(false);
  }

  function openSignIn(profileId?: string): void {
    chooseProfile(null);
    navigation.navigate('SignIn', {platformId: form.platform.id, profileId});
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', {label, value})}
        onPress={() => setIsOpen(true)}
        style={styles.selector}>
        <Icon
          icon={selectedProfile ? faUser : faUserSlash}
          size={13}
          color="primary"
        />
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </Text>
        <Icon icon={faChevronDown} size={10} color="primary" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <ListGroup>
            {form.profiles.map(({id, label: title, signedIn}) => (
              <RadioRow
                key={id}
                title={title}
                subtitle={
                  signedIn ? undefined : t('picker.profile.signInAgain')
                }
                leading={
                  <IconTile
                    icon={faUser}
                    tone={signedIn ? 'primary' : 'neutral'}
                  />
                }
                selected={id === selectedProfile?.id}
                onPress={() => (signedIn ? chooseProfile(id) : openSignIn(id))}
              />
            ))}
            {offersGuest && (
              <RadioRow
                title={t('picker.profile.guest')}
                subtitle={t('picker.profile.guestDescription')}
                leading={<IconTile icon={faUserSlash} tone="neutral" />}
                selected={!selectedProfile}
                onPress={() => chooseProfile(GUEST_CHOICE)}
              />
            )}
          </ListGroup>
          <Button
            variant="tonal"
            icon={faPlus}
            label={t('picker.profile.add')}
            onPress={openSignIn}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
  },
  value: {flexShrink: 1},
});
