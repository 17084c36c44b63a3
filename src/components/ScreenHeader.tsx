import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP, SCREEN_PADDING} from '../styles/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

const EXIT_ICONS = {back: faArrowLeft, close: faXmark};

interface ScreenHeaderProps {
  title?: string;
  /** `back` on a pushed screen, `close` on an editor, and absent on a tab. */
  exit?: keyof typeof EXIT_ICONS;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  exit,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {exit && (
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant={exit ? 'heading' : 'title'}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 64,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 6,
    paddingBottom: 10,
  },
  title: {flex: 1},
});

export const SCREEN_HEADER_STYLE = styles.header;
