import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { space, type Tone } from './theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile name={icon} size="large" tone={tone} />
      <Text role="heading" variant="title" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    paddingHorizontal: space.huge,
    paddingVertical: space.gutter,
  },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: space.medium, marginTop: space.small },
});
