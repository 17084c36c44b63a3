import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {CARD_PADDING, GAP, RADIUS} from '../styles/tokens';
import {TONES, type Tone} from '../styles/tones';
import {Icon} from './Icon';
import {Text} from './Text';
import type {Action} from './TextButton';
import {Touchable} from './Touchable';

interface BannerProps {
  icon: IconDefinition;
  tone: Tone;
  title: string;
  message?: string;
  /** Makes the whole banner a button. */
  action?: Action;
}

export function Banner({
  icon,
  tone,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const style = [styles.banner, {backgroundColor: colors[background]}];
  const content = (
    <>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.text}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Text variant="label" color={foreground} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ? (
    <Touchable
      aria-label={action.accessibilityLabel}
      onPress={() => action.onPress()}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
    borderRadius: RADIUS.control,
  },
  text: {flex: 1, gap: 2},
  action: {textDecorationLine: 'underline'},
});
