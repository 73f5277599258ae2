import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';

/** Holding the rows still would hide a new first row above the top edge. */
const KEEPS_SCROLL_OFFSET = { disabled: true };

interface Props<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderCard(item: Item): ReactNode;
}

/** Mounts only the cards on screen, and reuses each one for other items as the list scrolls. */
export function CardList<Item>({ renderCard, ...props }: Props<Item>): ReactNode {
  return (
    <FlashList
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      maintainVisibleContentPosition={KEEPS_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.medium, paddingTop: space.tiny },
  header: { padding: space.tiny },
  cell: { flexGrow: 1, padding: space.tiny },
});
