import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../styles/theme';
import {RADIUS} from '../styles/tokens';
import {Icon} from './Icon';

const MARK_SIZE = 24;

/** The circle of a checkbox or radio row. Not pressable itself. */
export function CheckMark({checked}: {checked: boolean}): ReactNode {
  const {colors} = useTheme();
  return checked ? (
    <Icon icon={faCircleCheck} size={MARK_SIZE} color="primary" />
  ) : (
    <View style={[styles.empty, {borderColor: colors.outline}]} />
  );
}

const styles = StyleSheet.create({
  empty: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
