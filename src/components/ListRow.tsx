import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import type {Palette} from '../styles/palettes';
import {GAP} from '../styles/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: keyof Palette;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** Truncates the title and the subtitle. For text that the user wrote. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Part of the pressable area, so not a control. */
  trailing?: ReactNode;
  /** A switch or button beside the pressable area. */
  control?: ReactNode;
  showsChevron?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  leading,
  trailing,
  control,
  showsChevron,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={disabled ? 'onSurfaceVariant' : titleColor}
          numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {showsChevron && (
        <Icon icon={faChevronRight} size={12} color="onSurfaceVariant" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
          {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 58,
    paddingVertical: 9,
  },
  text: {flex: 1},
});
