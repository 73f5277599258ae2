import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { PINNED_TEXT_SCALE, Text } from './Text';
import { space } from './theme';

interface Props {
  title?: string;
  /** The title is the user's own, so it may be long and in Devanagari. */
  isUserTitle?: boolean;
  detail?: string;
  /** Icon buttons at the far end. */
  children?: ReactNode;
}

export function Header({ title, isUserTitle, detail, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => router.back()} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isUserTitle ? 'userTitle' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.tiny, paddingVertical: space.small },
  words: { flex: 1, paddingLeft: space.tiny, paddingRight: space.medium },
});
