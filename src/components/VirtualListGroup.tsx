import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {GAP} from '../styles/tokens';
import {ListGroupItem} from './ListGroupItem';
import {SCREEN_CONTENT_STYLE} from './Screen';

interface VirtualListGroupProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls with the rows, as does `footer`. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A ListGroup for long lists. It is the whole content of a Screen with `scrolls={false}`. */
export function VirtualListGroup<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
}: VirtualListGroupProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <ListGroupItem index={index} count={items.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? (
          <View style={[styles.footer, items.length > 0 && styles.belowRows]}>
            {footer}
          </View>
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: 0},
  header: {gap: GAP, marginBottom: GAP},
  footer: {gap: GAP},
  belowRows: {marginTop: GAP},
});
