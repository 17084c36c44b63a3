import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {PAUSE_MEDIA_SCRIPT} from '../../lib/blocking/pageScript';
import {hasWebView, type PageStatus} from '../../lib/sessions/pageState';
import {SnackbarSlot} from '../Snackbar';
import {ExternalLinkDialog} from './ExternalLinkDialog';
import {LoadingCover} from './LoadingCover';
import {NoticeCover, type Notice, type NoticeOptions} from './NoticeCover';
import type {PageController} from './PageController';
import {PageWebView} from './PageWebView';
import {usePageNetwork} from './usePageNetwork';

/** `Keyboard.dismiss` does not reach a field inside the web view. */
const DISMISS_KEYBOARD_SCRIPT = 'document.activeElement?.blur();';

interface PlatformPageProps {
  page: PageController;
  containerId: string;
  /** Usually a PageBar. */
  header: ReactNode;
  /** Pauses media and hides the screen from screen readers. The page stays mounted. */
  isSuspended?: boolean;
  noticeOptions: NoticeOptions;
}

/** A whole screen that shows a platform's website under a navigation policy. */
export function PlatformPage({
  page,
  containerId,
  header,
  isSuspended = false,
  noticeOptions,
}: PlatformPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const {status, mount, url, pendingLink} = useStore(page.state);
  const {isOnline, retryLoad} = usePageNetwork(page);
  const notice = getNotice(status, isOnline);
  const isPaused = isSuspended || notice !== null || pendingLink !== null;

  useHardwareBack(() => {
    if (isSuspended || !page.goBack()) {
      noticeOptions.exitAction.onPress();
    }
  });

  // Runs again for each `status` and `url`, because a new page can autoplay.
  useEffect(() => {
    if (isPaused) {
      page.browserRef.current?.runScript(PAUSE_MEDIA_SCRIPT);
      page.browserRef.current?.runScript(DISMISS_KEYBOARD_SCRIPT);
    }
  }, [isPaused, page, status, url]);

  // Without `collapsable`, a change of `aria-hidden` would reparent the native web view.
  return (
    <View
      aria-hidden={isSuspended}
      collapsable={false}
      style={[
        styles.fill,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      {header}
      <View style={styles.fill}>
        <View
          aria-hidden={isPaused || status === 'loading'}
          collapsable={false}
          style={styles.fill}>
          {hasWebView(status) && (
            <PageWebView key={mount.id} page={page} containerId={containerId} />
          )}
        </View>
        {status === 'loading' && !notice && <LoadingCover page={page} />}
        {notice ? (
          <NoticeCover
            page={page}
            notice={notice}
            onRetry={retryLoad}
            {...noticeOptions}
          />
        ) : (
          <SnackbarSlot />
        )}
      </View>
      {pendingLink?.action === 'external' && !isSuspended && (
        <ExternalLinkDialog
          link={pendingLink}
          onClose={() => page.dispatchEvent({type: 'linkDismissed'})}
        />
      )}
    </View>
  );
}

function getNotice(status: PageStatus, isOnline: boolean): Notice | null {
  if (!isOnline) {
    return 'offline';
  }
  return hasWebView(status) || status === 'signInComplete' ? null : status;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
