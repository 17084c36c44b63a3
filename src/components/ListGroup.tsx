import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from './Card';

/** A card of rows with a divider between each two. For short lists only. */
export function ListGroup({children}: {children: ReactNode}): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {paddingVertical: 0},
});
