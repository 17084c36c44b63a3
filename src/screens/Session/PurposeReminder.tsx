import type {ReactNode} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {FONT_FAMILY} from '../../styles/typography';
import type {SessionRequest} from '../../types/session';

/** Renders inside a Text. */
export function PurposeReminder({
  request: {purpose, query},
}: {
  request: SessionRequest;
}): ReactNode {
  const {t} = useTranslation();
  if (query === null) {
    return t(`session.reminders.${purpose}`);
  }
  // A component and not a value, because Trans would parse markup in `query`.
  return (
    <Trans
      i18nKey="session.reminders.query"
      components={{query: <QuotedQuery query={query} />}}
    />
  );
}

function QuotedQuery({query}: {query: string}): ReactNode {
  const {t} = useTranslation();
  return <Text style={styles.query}>{t('session.quotedQuery', {query})}</Text>;
}

const styles = StyleSheet.create({
  query: {fontFamily: FONT_FAMILY.semiBold},
});
