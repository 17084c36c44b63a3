import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {getTileStyle, TILE_SIZE} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {getTimeSince} from '../../lib/profiles/timeSince';
import {useTheme} from '../../styles/theme';
import {COMPACT_FONT_SCALE, GAP, RADIUS} from '../../styles/tokens';
import {TONES} from '../../styles/tones';
import type {Profile} from '../../types/profile';

export interface ProfileEntry extends Pick<
  Profile,
  'platformId' | 'label' | 'containerId' | 'lastUsedAt'
> {
  /** Null for a guest container. */
  profile: Profile | null;
}

interface ProfileRowProps {
  entry: ProfileEntry;
  platformName: string;
  onPressOptions(): void;
}

export function ProfileRow({
  entry,
  platformName,
  onPressOptions,
}: ProfileRowProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <ListRow
      title={entry.label}
      subtitle={getStatusText(t, entry, now)}
      leading={<Avatar profile={entry.profile} />}
      control={
        <View style={styles.options}>
          <IconButton
            variant="plain"
            icon={faEllipsisVertical}
            label={t('profiles.optionsFor', {
              label: entry.label,
              platform: platformName,
            })}
            onPress={onPressOptions}
          />
        </View>
      }
    />
  );
}

function Avatar({profile}: {profile: Profile | null}): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} =
    TONES[profile?.signedIn ? 'primary' : 'neutral'];
  return (
    <View
      aria-hidden
      style={[getTileStyle(TILE_SIZE, colors[background]), styles.avatar]}>
      {profile ? (
        <Text
          variant="section"
          color={foreground}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {Array.from(profile.label.toUpperCase())[0]}
        </Text>
      ) : (
        <Icon icon={faUser} color={foreground} />
      )}
    </View>
  );
}

function getStatusText(
  t: TFunction,
  {profile, lastUsedAt}: ProfileEntry,
  now: Date,
): string {
  if (profile && !profile.signedIn) {
    return t('profiles.signedOut');
  }
  if (lastUsedAt === null) {
    return t('profiles.lastUsed.never');
  }
  const {unit, count} = getTimeSince(new Date(lastUsedAt), now);
  return t(`profiles.lastUsed.${unit}`, {count});
}

const styles = StyleSheet.create({
  avatar: {borderRadius: RADIUS.pill},
  options: {marginRight: -GAP},
});
