import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createRange} from '../../lib/arrays';
import {useTheme} from '../../styles/theme';
import {RADIUS, SCREEN_PADDING} from '../../styles/tokens';

const STEP_COUNT = 4;

/** `step` starts at 1. */
export function StepProgress({step}: {step: number}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', {step, total: STEP_COUNT})}
      style={styles.progress}>
      {createRange(1, STEP_COUNT).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index <= step ? colors.primary : colors.outlineVariant,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', gap: 6, padding: SCREEN_PADDING},
  segment: {flex: 1, height: 4, borderRadius: RADIUS.pill},
});
