import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {ListGroupItem} from '../../components/ListGroupItem';
import {ListRow} from '../../components/ListRow';
import {Screen, SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {GAP} from '../../styles/tokens';
import licenses from './licenses.generated.json';

const SECTIONS = licenses.map(({id, text, works}) => ({
  key: id,
  text,
  data: works,
}));

export function LicensesScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title={t('legal.licenses.title')} exit="back" />}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={work => work.name}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <Text color="onSurfaceVariant">{t('legal.licenses.summary')}</Text>
        }
        renderSectionHeader={({section}) => (
          <LicenseHeader license={section.key} text={section.text} />
        )}
        renderItem={({item, index, section}) => (
          <ListGroupItem index={index} count={section.data.length}>
            <ListRow title={item.name} subtitle={item.notice} />
          </ListGroupItem>
        )}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      />
    </Screen>
  );
}

function LicenseHeader({
  license,
  text,
}: {
  license: string;
  text: string;
}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const action = isExpanded ? 'hide' : 'show';
  return (
    <View style={styles.header}>
      <SectionHeader
        title={license}
        action={{
          label: t(`legal.licenses.${action}.label`),
          accessibilityLabel: t(`legal.licenses.${action}.description`, {
            license,
          }),
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      {isExpanded && (
        <Text selectable variant="caption" color="onSurfaceVariant">
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  header: {gap: GAP, marginVertical: GAP},
});
