import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from './Card';

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a virtualized list. Without a gap between them, the rows look like a ListGroup. */
export function ListGroupItem({
  index,
  count,
  children,
}: ListGroupItemProps): ReactNode {
  return (
    <Card
      style={[
        styles.item,
        index > 0 && styles.openTop,
        index < count - 1 && styles.openBottom,
      ]}>
      {index > 0 && <Divider bold />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {paddingVertical: 0},
  openTop: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
