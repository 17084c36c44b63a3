import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/ListGroup';
import {RadioRow} from '../../components/RadioRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {resolveLanguage} from '../../lib/i18n/language';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import {LANGUAGES} from '../../types/identifiers';
import type {Settings} from '../../types/settings';

export function LanguageScreen(): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const stores = useStores();
  const selectedLanguage = useCollection('settings').language;
  const systemLanguage = resolveLanguage(
    'system',
    device.getLocale().languageTags,
  );

  function selectLanguage(language: Settings['language']): void {
    stores.settings.updateValue(settings => ({...settings, language}));
  }

  return (
    <Screen
      header={
        <ScreenHeader exit="back" title={t('settings.language.title')} />
      }>
      <ListGroup>
        <RadioRow
          title={t('settings.language.system')}
          subtitle={t(`settings.language.names.${systemLanguage}`)}
          selected={selectedLanguage === 'system'}
          onPress={() => selectLanguage('system')}
        />
      </ListGroup>
      <ListGroup>
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            title={t(`settings.language.names.${language}`)}
            selected={selectedLanguage === language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant">
        {t('settings.language.note')}
      </Text>
    </Screen>
  );
}
