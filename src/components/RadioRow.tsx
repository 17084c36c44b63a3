import type {ReactNode} from 'react';
import {CheckMark} from './CheckMark';
import {ListRow} from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress(): void;
}

/** One choice of several in a ListGroup. */
export function RadioRow({selected, ...rowProps}: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={<CheckMark checked={selected} />}
      {...rowProps}
    />
  );
}
