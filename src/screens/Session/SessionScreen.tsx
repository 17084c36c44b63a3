import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PageBar} from '../../components/PlatformPage/PageBar';
import {PlatformPage} from '../../components/PlatformPage/PlatformPage';
import type {RouteProps} from '../../navigation/routes';
import {PurposeReminder} from './PurposeReminder';
import {StopSheet} from './StopSheet';
import {TimerLine, TimerPill} from './Timer';
import {useSessionContainer} from './useSessionContainer';
import {useSessionController} from './useSessionController';
import {useSessionPage} from './useSessionPage';

export function SessionScreen({
  navigation,
  route: {params: request},
}: RouteProps<'Session'>): ReactNode {
  const {t} = useTranslation();
  const {session, isStopped, isRunning} = useSessionController(request);
  const page = useSessionPage(request, session);
  const containerId = useSessionContainer(request);

  function leaveScreen(): void {
    if (!navigation.isFocused()) {
      return;
    }
    // After an intercept, an editor with unsaved text can be the previous route.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', {screen: 'Home', params: {sessionEnded: true}});
    } else {
      navigation.goBack();
    }
  }

  return (
    <>
      <PlatformPage
        page={page}
        containerId={containerId}
        isSuspended={!isRunning}
        header={
          <>
            <PageBar
              page={page}
              title={t(`common.purposes.${request.purpose}`)}
              exitAction={{label: t('session.end'), onPress: leaveScreen}}>
              <TimerPill session={session} />
            </PageBar>
            <TimerLine session={session} />
          </>
        }
        noticeOptions={{
          blockedMessage: <PurposeReminder request={request} />,
          offlineMessage: t('session.offlineWithTimer'),
          exitAction: {label: t('session.endSession'), onPress: leaveScreen},
          onContinueSignedOut: () => page.dispatchEvent({type: 'restarted'}),
        }}
      />
      {isStopped && <StopSheet session={session} onEnd={leaveScreen} />}
    </>
  );
}
