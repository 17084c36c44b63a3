import {faCode} from '@fortawesome/free-solid-svg-icons/faCode';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {BrandSurface} from '../../components/BrandSurface';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useServices} from '../../lib/services/ServicesContext';
import type {RouteProps} from '../../navigation/routes';
import {RADIUS} from '../../styles/tokens';
import {AppMark} from './AppMark';

const LEGAL_DOCUMENTS = [
  {document: 'privacy', icon: faUserShield},
  {document: 'terms', icon: faFileLines},
] as const;

export function AboutScreen({navigation}: RouteProps<'About'>): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  return (
    <Screen
      header={<ScreenHeader title={t('legal.about.title')} exit="back" />}>
      <BrandSurface style={styles.brand}>
        <View style={styles.mark}>
          <AppMark size={60} />
        </View>
        <Text variant="title">{t('legal.about.appName')}</Text>
        <Text color="onSurfaceVariant" align="center">
          {t('legal.about.tagline')}
        </Text>
        <Badge
          label={t('legal.about.version', {version: device.appVersion})}
          tone="primary"
        />
      </BrandSurface>
      <ListGroup>
        {LEGAL_DOCUMENTS.map(({document, icon}) => (
          <ListRow
            key={document}
            showsChevron
            title={t(`legal.${document}.title`)}
            leading={<IconTile icon={icon} />}
            onPress={() => navigation.navigate('LegalDocument', {document})}
          />
        ))}
        <ListRow
          showsChevron
          title={t('legal.licenses.title')}
          leading={<IconTile icon={faCode} />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      <Card style={styles.independence}>
        <Text variant="rowTitle">{t('legal.independence.summary')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('legal.independence.trademarks')}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: 8,
    padding: 28,
    borderRadius: RADIUS.sheet,
  },
  mark: {marginBottom: 6},
  independence: {gap: 6},
});
