import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {ACCENT_COLORS, ON_ACCENT_COLOR} from '../../styles/customTheme';
import {RADIUS} from '../../styles/tokens';

const SWATCH_SIZE = 40;

interface AccentColorPickerProps {
  value: string;
  onChange(accentColor: string): void;
}

export function AccentColorPicker({
  value,
  onChange,
}: AccentColorPickerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card
      role="radiogroup"
      aria-label={t('theme.accentColor')}
      style={styles.grid}>
      {ACCENT_COLORS.map(accent => (
        <Touchable
          key={accent.name}
          role="radio"
          aria-label={t(`theme.accents.${accent.name}`)}
          aria-checked={accent.value === value}
          onPress={() => onChange(accent.value)}
          style={styles.cell}>
          <View style={[styles.swatch, {backgroundColor: accent.value}]}>
            {accent.value === value && (
              <FontAwesomeIcon
                icon={faCheck}
                size={17}
                color={ON_ACCENT_COLOR}
              />
            )}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 8},
  cell: {width: '20%', alignItems: 'center', paddingVertical: 6},
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
