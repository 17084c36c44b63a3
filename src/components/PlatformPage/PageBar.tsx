import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {getBackTarget} from '../../lib/sessions/pageState';
import {useTheme} from '../../styles/theme';
import {COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS} from '../../styles/tokens';
import {IconButton} from '../IconButton';
import {PlatformIcon} from '../PlatformIcon';
import {Text} from '../Text';
import type {Action} from '../TextButton';
import {Touchable} from '../Touchable';
import type {PageController} from './PageController';

interface PageBarProps {
  page: PageController;
  title: string;
  exitAction: Action;
  /** Shown before the exit button. */
  children?: ReactNode;
}

/** The bar above a platform's page, with the current host. */
export function PageBar({
  page,
  title,
  exitAction,
  children,
}: PageBarProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isCompact = useIsCompactScreen();
  const state = useStore(page.state);
  return (
    <View style={styles.bar}>
      <View style={styles.backButton}>
        <IconButton
          variant="plain"
          icon={faChevronLeft}
          label={t('session.previousPage')}
          disabled={getBackTarget(state) === null}
          onPress={() => page.goBack()}
        />
      </View>
      {!isCompact && (
        <PlatformIcon platformId={state.policy.platform.id} size={32} />
      )}
      <View style={styles.text}>
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {/* The end of a host identifies the site, so the start is truncated. */}
        <Text
          variant="caption"
          style={styles.host}
          color="onSurfaceVariant"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {state.host.replace(/^www\./, '')}
        </Text>
      </View>
      {children}
      <Touchable onPress={() => exitAction.onPress()} style={styles.exitButton}>
        <View
          style={[
            styles.pill,
            styles.exitPill,
            {backgroundColor: colors.primary},
          ]}>
          <Text
            variant="label"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {exitAction.label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
    paddingRight: 12,
    paddingVertical: 4,
  },
  backButton: {marginRight: -8},
  text: {flex: 1},
  host: {fontSize: 12},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  exitButton: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  exitPill: {paddingHorizontal: 14},
});

export const PAGE_BAR_PILL_STYLE = styles.pill;
