import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TouchableCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useTheme} from '../../styles/theme';

/** Fills the free cell beside an odd number of platforms. */
export function AddPlatformCard({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <TouchableCard
      onPress={onPress}
      style={[
        styles.card,
        {backgroundColor: colors.background, borderColor: colors.chartBar},
      ]}>
      <IconTile icon={faPlus} />
      <Text variant="label" color="primary" align="center">
        {t('home.addPlatform')}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderStyle: 'dashed',
  },
});
