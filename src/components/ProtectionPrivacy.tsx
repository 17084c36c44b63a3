import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../styles/tokens';
import {Icon} from './Icon';
import {ListGroup} from './ListGroup';
import {SectionHeader} from './SectionHeader';
import {Text} from './Text';

const STATEMENTS = [
  {name: 'appName', icon: faCircleCheck, color: 'success'},
  {name: 'screen', icon: faCircleXmark, color: 'onSurfaceVariant'},
  {name: 'notifications', icon: faCircleXmark, color: 'onSurfaceVariant'},
] as const;

/** What the accessibility service does and does not read. */
export function ProtectionPrivacy(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('protection.privacy.title')} />
      <ListGroup>
        {STATEMENTS.map(({name, icon, color}) => (
          <View key={name} style={styles.row}>
            <Icon icon={icon} size={20} color={color} />
            <Text variant="label" style={styles.text}>
              {t(`protection.privacy.${name}`)}
            </Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 13,
  },
  text: {flex: 1},
});
