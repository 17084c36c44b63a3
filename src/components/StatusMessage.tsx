import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompactScreen} from '../hooks/useIsCompactScreen';
import {RAISED_SHADOW} from '../styles/palettes';
import {useTheme} from '../styles/theme';
import {GAP, RADIUS} from '../styles/tokens';
import {TONES, type Tone} from '../styles/tones';
import {Button} from './Button';
import {Icon} from './Icon';
import {getTileStyle} from './IconTile';
import {Text} from './Text';
import type {Action} from './TextButton';

interface StatusMessageProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  /** A string, or nested Text elements. */
  message: ReactNode;
  action?: Action;
}

/** The illustration and text of an empty, blocked or error state, centered in the free space. */
export function StatusMessage({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const tileSize = useIsCompactScreen() ? 56 : 80;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.orbit,
          {padding: tileSize * 0.3, borderColor: colors.chartBar},
        ]}>
        <View
          style={[
            styles.disc,
            {padding: tileSize * 0.375, backgroundColor: colors[background]},
          ]}>
          <View style={[getTileStyle(tileSize, colors.surface), styles.raised]}>
            <Icon icon={icon} size={tileSize * 0.45} color={foreground} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: GAP,
  },
  orbit: {
    marginBottom: GAP,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  disc: {borderRadius: RADIUS.pill},
  raised: {boxShadow: RAISED_SHADOW},
  message: {width: '100%', maxWidth: 300},
  action: {width: '100%', maxWidth: 280, marginTop: 8},
});
