import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../lib/services/ServicesContext';

const TOPICS = ['restricted', 'background', 'advanced'] as const;

export function HelpSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <Sheet title={t('protection.help.title')} onDismiss={onClose}>
      <ListGroup>
        {TOPICS.map(topic => (
          <ListRow
            key={topic}
            title={t(`protection.help.${topic}.title`)}
            subtitle={t(`protection.help.${topic}.message`)}
          />
        ))}
      </ListGroup>
      <Button
        label={t('protection.help.openAppInfo')}
        onPress={() => links.openAppSettings()}
      />
      <Button variant="text" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
