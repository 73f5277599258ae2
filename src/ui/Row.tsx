import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { space, type Tone } from './theme';

interface Props {
  leading: ReactNode;
  title: string;
  /** The title is the user's own, so it may be long and in Devanagari. */
  isUserTitle?: boolean;
  tone?: Tone;
  detail?: string;
  trailing?: ReactNode;
}

/** A picture or icon beside a title and a line of detail. */
export function Row({ leading, title, isUserTitle, tone, detail, trailing }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <Text variant={isUserTitle ? 'userTitle' : 'label'} tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  words: { flex: 1 },
});
