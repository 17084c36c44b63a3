import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';

const BENEFITS = [
  {name: 'inbox', icon: PURPOSE_ICONS.messages},
  {name: 'publishing', icon: PURPOSE_ICONS.post},
  {name: 'rules', icon: faFilter},
  {name: 'theme', icon: faPalette},
] as const;

export function BenefitList({isUnlocked}: {isUnlocked: boolean}): ReactNode {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {BENEFITS.map(({name, icon}) => (
        <ListRow
          key={name}
          title={t(`pro.benefits.${name}.title`)}
          subtitle={t(`pro.benefits.${name}.detail`)}
          leading={<IconTile icon={icon} />}
          trailing={isUnlocked && <Icon icon={faCheck} color="primary" />}
        />
      ))}
    </ListGroup>
  );
}
