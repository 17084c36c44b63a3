import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faInfinity} from '@fortawesome/free-solid-svg-icons/faInfinity';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faUserLock} from '@fortawesome/free-solid-svg-icons/faUserLock';
import {faVideoSlash} from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {PageNotice} from '../../lib/sessions/pageState';
import {useTheme} from '../../styles/theme';
import {GAP, SCREEN_PADDING} from '../../styles/tokens';
import {Button} from '../Button';
import {SCREEN_CONTENT_STYLE} from '../Screen';
import {SnackbarSlot} from '../Snackbar';
import {StatusMessage} from '../StatusMessage';
import type {Action} from '../TextButton';
import type {PageController} from './PageController';

export type Notice = PageNotice | 'offline';

const ILLUSTRATIONS = {
  shortVideo: {icon: faVideoSlash, tone: 'primary'},
  feed: {icon: faInfinity, tone: 'primary'},
  customRule: {icon: faFilter, tone: 'primary'},
  messagesOnly: {icon: faComment, tone: 'routine'},
  offline: {icon: faWifi, tone: 'warning'},
  unavailable: {icon: faLinkSlash, tone: 'warning'},
  signInRefused: {icon: faUserLock, tone: 'warning'},
  loadError: {icon: faTriangleExclamation, tone: 'error'},
  rendererCrash: {icon: faTriangleExclamation, tone: 'error'},
} as const;

/** The parts of the notices that differ between screens. */
export interface NoticeOptions {
  /** Replaces the message for a blocked video, feed or custom rule. */
  blockedMessage?: ReactNode;
  offlineMessage?: string;
  /** Offered when the start page is unavailable. */
  exitAction: Action;
  onContinueSignedOut(): void;
}

interface NoticeCoverProps extends NoticeOptions {
  page: PageController;
  notice: Notice;
  onRetry(): void;
}

/** An opaque view over the page area. */
export function NoticeCover(props: NoticeCoverProps): ReactNode {
  const {page, notice, blockedMessage, offlineMessage} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const platform = useStore(page.state, state => state.policy.platform.name);
  const title = t(`session.notices.${notice}.title`);
  const messageOverrides: Partial<Record<Notice, ReactNode>> = {
    shortVideo: blockedMessage,
    feed: blockedMessage,
    customRule: blockedMessage,
    offline: offlineMessage,
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}]}>
      <View style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={SCREEN_CONTENT_STYLE}>
          <StatusMessage
            {...ILLUSTRATIONS[notice]}
            title={title}
            message={
              messageOverrides[notice] ??
              t(`session.notices.${notice}.message`, {platform})
            }
          />
        </ScrollView>
        <SnackbarSlot />
      </View>
      <View style={styles.actions}>
        <NoticeActions {...props} />
      </View>
    </View>
  );
}

function NoticeActions({
  page,
  notice,
  exitAction,
  onContinueSignedOut,
  onRetry,
}: NoticeCoverProps): ReactNode {
  const {t} = useTranslation();
  switch (notice) {
    case 'shortVideo':
    case 'feed':
    case 'customRule':
    case 'messagesOnly':
      return (
        <Button
          icon={faArrowLeft}
          label={t('common.back')}
          onPress={() => page.goBack()}
        />
      );
    case 'signInRefused':
      return (
        <Button
          label={t('session.continueSignedOut')}
          onPress={onContinueSignedOut}
        />
      );
    default:
      return (
        <>
          <Button
            icon={faRotateRight}
            label={t('common.retry')}
            onPress={onRetry}
          />
          {notice === 'unavailable' && (
            <Button variant="text" {...exitAction} />
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  actions: {gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP},
});
