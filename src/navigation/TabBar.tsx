import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../styles/theme';
import {MIN_TOUCH_SIZE, RADIUS} from '../styles/tokens';

const TABS = [
  {name: 'Home', labelKey: 'common.tabs.home', icon: faHouse},
  {name: 'Plan', labelKey: 'common.tabs.plan', icon: faCalendarDay},
  {name: 'Limits', labelKey: 'common.tabs.limits', icon: faHourglassHalf},
  {name: 'Stats', labelKey: 'common.tabs.stats', icon: faChartSimple},
  {name: 'Settings', labelKey: 'common.tabs.settings', icon: faGear},
] as const;

/** Five labels share 320 points on the smallest phone. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}>
      {TABS.map(({name, labelKey, icon}) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.primaryContainer
                    : colors.surface,
                },
              ]}>
              <Icon icon={icon} size={19} color={color} />
            </View>
            <Text
              variant="chip"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 8,
    paddingBottom: 4,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
