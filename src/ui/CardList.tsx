import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { space } from './theme';

/** Mounts only the rows on screen and one screenful either side, however long the list. */
export function CardList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      windowSize={3}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingTop: space.small, gap: space.small },
});
