import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../styles/tokens';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  action?: Action;
}

export function SectionHeader({
  title,
  leading,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target reach into the gaps.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -2,
    marginBottom: -12,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
