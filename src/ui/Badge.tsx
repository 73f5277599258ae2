import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PINNED_TEXT_SCALE, Text } from './Text';
import { radius, space, useColours, type Tone } from './theme';

const STATUS_TONES = {
  queued: 'well',
  processing: 'tint',
  done: 'good',
  failed: 'problem',
  edited: 'caution',
} as const;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useColours()[tone].fill;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" tone={tone} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({ status }: { status: keyof typeof STATUS_TONES }): ReactNode {
  return <Badge label={status} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.small, paddingVertical: space.tiny, borderRadius: radius.badge },
});
