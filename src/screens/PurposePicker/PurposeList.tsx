import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ListGroup} from '../../components/ListGroup';
import type {Access} from '../../lib/limits/access';
import type {PurposeOption} from '../../lib/purposes/purposeOptions';
import {PurposeRow} from './PurposeRow';

interface PurposeListProps {
  options: readonly PurposeOption[];
  selectedOption?: PurposeOption;
  access: Access;
  onSelect(option: PurposeOption): void;
  /** The fields of the selected purpose. */
  children: ReactNode;
}

/** The selected purpose gets its own card, which splits the list in two. */
export function PurposeList({
  options,
  selectedOption,
  access,
  onSelect,
  children,
}: PurposeListProps): ReactNode {
  const selectedIndex = options.findIndex(option => option === selectedOption);
  const rows = options.map(option => (
    <PurposeRow
      key={option.capability.purpose}
      option={option}
      access={access}
      selected={option === selectedOption}
      onPress={() => onSelect(option)}
    />
  ));
  if (!selectedOption) {
    return <ListGroup>{rows}</ListGroup>;
  }
  return (
    <>
      <ListGroup>{rows.slice(0, selectedIndex)}</ListGroup>
      <Card selected style={styles.selectedCard}>
        {rows[selectedIndex]}
        {children}
      </Card>
      <ListGroup>{rows.slice(selectedIndex + 1)}</ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  selectedCard: {paddingVertical: 4},
});
