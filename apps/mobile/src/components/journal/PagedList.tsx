import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';

/** Lets the last row scroll clear of the snackbar. */
const BOTTOM_PADDING = 80;

/** A list of cards that fills a non-scrolling `Screen`, with its scroll bar in the gutter. */
export function PagedList<Item>(props: FlashListProps<Item>) {
  return (
    <View style={styles.container}>
      <FlashList
        // New rows arrive at the top, where they must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, paddingBottom: BOTTOM_PADDING },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  separator: { height: SPACING.md },
});
