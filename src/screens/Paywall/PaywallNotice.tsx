import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faStoreSlash} from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../components/Banner';
import {useStoreName} from './useStoreName';

const NOTICES = {
  storeUnavailable: {icon: faStoreSlash, tone: 'warning'},
  pending: {icon: faHourglassHalf, tone: 'success'},
  unverified: {icon: faHourglassHalf, tone: 'success'},
  failed: {icon: faCircleExclamation, tone: 'error'},
  refused: {icon: faCircleExclamation, tone: 'error'},
  nothingToRestore: {icon: faCircleInfo, tone: 'warning'},
  inactive: {icon: faCircleInfo, tone: 'warning'},
} as const;

export type NoticeKind = keyof typeof NOTICES;

export function PaywallNotice({kind}: {kind: NoticeKind}): ReactNode {
  const {t} = useTranslation();
  const store = useStoreName();
  const title = t(`pro.notices.${kind}.title`, {store});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Banner
      {...NOTICES[kind]}
      title={title}
      message={t(`pro.notices.${kind}.message`, {store})}
    />
  );
}
