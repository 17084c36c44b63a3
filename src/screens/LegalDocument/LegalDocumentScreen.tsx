import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import type {RouteProps} from '../../navigation/routes';

export function LegalDocumentScreen({
  route,
}: RouteProps<'LegalDocument'>): ReactNode {
  const {t} = useTranslation();
  const {title, updated, summary, sections} = t(
    `legal.${route.params.document}`,
    {
      returnObjects: true,
    },
  );
  return (
    <Screen header={<ScreenHeader title={title} exit="back" />}>
      <Card style={styles.summary}>
        <Text variant="rowTitle">{summary}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {updated}
        </Text>
      </Card>
      {Object.values(sections).map(section => (
        <View key={section.title} style={styles.section}>
          <Text role="heading" variant="section">
            {section.title}
          </Text>
          <Text selectable color="onSurfaceVariant">
            {section.body}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8},
  section: {gap: 6, marginTop: 8},
});
