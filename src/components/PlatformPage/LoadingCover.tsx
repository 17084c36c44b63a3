import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useTheme} from '../../styles/theme';
import {SCREEN_PADDING} from '../../styles/tokens';
import {PlatformIcon} from '../PlatformIcon';
import {Text} from '../Text';
import type {PageController} from './PageController';

/** One stalled image can delay the load event of a page that is already usable. */
const LOAD_EVENT_TIMEOUT_MS = 5000;

export function LoadingCover({page}: {page: PageController}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const platform = useStore(page.state, state => state.policy.platform);
  const mountId = useStore(page.state, state => state.mount.id);
  const label = t('session.loading', {platform: platform.name});

  useEffect(() => {
    const timeout = setTimeout(
      page.createHandlers(mountId).onLoadEnd,
      LOAD_EVENT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [mountId, page]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        {backgroundColor: colors.background},
      ]}>
      <PlatformIcon platformId={platform.id} size={72} />
      <Text variant="section" align="center">
        {label}
      </Text>
      <ActivityIndicator aria-label={label} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SCREEN_PADDING,
    padding: SCREEN_PADDING,
  },
});
