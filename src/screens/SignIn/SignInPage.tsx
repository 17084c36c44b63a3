import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {useStore} from 'zustand';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {PageBar} from '../../components/PlatformPage/PageBar';
import {PlatformPage} from '../../components/PlatformPage/PlatformPage';
import {useShowSnackbar} from '../../components/Snackbar';
import {useSignInPage, type ProfileIdentity} from './useSignInPage';

export function SignInPage({identity}: {identity: ProfileIdentity}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  const {page, containerId, isComplete} = useSignInPage(identity);
  const {pendingLink, policy} = useStore(page.state);
  const exitAction = {label: t('common.cancel'), onPress: navigation.goBack};

  // Unless this screen is focused, `goBack` would close the screen above it.
  useEffect(() => {
    if (isComplete && isFocused) {
      showSnackbar({text: t('profiles.signIn.done', {label: identity.label})});
      navigation.goBack();
    }
  }, [identity, isComplete, isFocused, navigation, showSnackbar, t]);

  return (
    <>
      <PlatformPage
        page={page}
        containerId={containerId}
        header={
          <>
            <PageBar
              page={page}
              title={t('profiles.signIn.title')}
              exitAction={exitAction}
            />
            <Divider bold />
          </>
        }
        noticeOptions={{exitAction, onContinueSignedOut: navigation.goBack}}
      />
      {pendingLink?.action === 'signInExit' && (
        <ConfirmDialog
          title={t('profiles.signIn.confirm.title')}
          message={t('profiles.signIn.confirm.message', {
            platform: policy.platform.name,
          })}
          confirmLabel={t('profiles.signIn.confirm.yes')}
          cancelLabel={t('profiles.signIn.confirm.no')}
          onConfirm={() => page.dispatchEvent({type: 'signInConfirmed'})}
          onCancel={() => page.dispatchEvent({type: 'linkDismissed'})}
        />
      )}
    </>
  );
}
