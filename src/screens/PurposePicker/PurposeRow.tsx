import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import {getUnavailableReason} from '../../lib/config/appConfig';
import type {Access} from '../../lib/limits/access';
import {getPurposeOpensAt} from '../../lib/limits/purposeAccess';
import type {PurposeOption} from '../../lib/purposes/purposeOptions';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';

interface PurposeRowProps {
  option: PurposeOption;
  access: Access;
  selected: boolean;
  onPress(): void;
}

export function PurposeRow({
  option,
  access,
  selected,
  onPress,
}: PurposeRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const language = useLanguage();
  const now = useNow();
  const isCompact = useIsCompactScreen();
  const {capability, state} = option;
  const {purpose} = capability;
  const isDisabled = state === 'paused' || state === 'unavailable';
  // A compact row has no room for a badge beside the reason.
  const hasBadges = state === 'unavailable' ? !isCompact : state !== 'paused';

  function getSubtitle(): string | null {
    if (state === 'unavailable') {
      const reason = getUnavailableReason(capability, language);
      return hasBadges
        ? reason
        : t('common.labelledValue', {
            label: t('picker.unavailable'),
            value: reason,
          });
    }
    if (state === 'paused') {
      const opensAt = getPurposeOpensAt(access, purpose);
      return opensAt
        ? t('picker.backAt', {time: formatDateTime(opensAt, now)})
        : t('picker.paused');
    }
    return t(`picker.descriptions.${purpose}`);
  }

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      title={t(`common.purposes.${purpose}`)}
      subtitle={getSubtitle()}
      leading={
        <IconTile
          icon={PURPOSE_ICONS[purpose]}
          tone={isDisabled ? 'neutral' : 'primary'}
        />
      }
      trailing={hasBadges && <PurposeBadges {...option} />}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}

function PurposeBadges({capability, state}: PurposeOption): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  if (state === 'unavailable') {
    return <Badge tone="neutral" label={t('picker.unavailable')} />;
  }
  return (
    <View style={[styles.badges, !isCompact && styles.badgeRow]}>
      {capability.status === 'beta' && (
        <Badge tone="warning" label={t('picker.beta')} />
      )}
      {capability.tier === 'pro' ? (
        <Badge
          tone="primary"
          icon={state === 'locked' ? faLock : undefined}
          label={t('common.pro')}
        />
      ) : (
        <Badge tone="success" label={t('picker.free')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {alignItems: 'flex-end', gap: 4},
  badgeRow: {flexDirection: 'row'},
});
