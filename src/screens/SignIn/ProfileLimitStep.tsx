import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StatusMessage} from '../../components/StatusMessage';
import type {ProfileLimit} from '../../lib/profiles/profiles';
import {MAX_PROFILES_PER_PLATFORM} from '../../types/inputLimits';

export function ProfileLimitStep({limit}: {limit: ProfileLimit}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader exit="close" title={t('profiles.signIn.newProfile')} />
      }
      footer={
        <Button
          label={t('profiles.limits.manage')}
          onPress={() => navigation.dispatch(StackActions.popTo('Profiles'))}
        />
      }>
      <StatusMessage
        icon={faUsers}
        tone="warning"
        title={t(`profiles.limits.${limit}.title`)}
        message={t(`profiles.limits.${limit}.message`, {
          max: MAX_PROFILES_PER_PLATFORM,
        })}
      />
    </Screen>
  );
}
