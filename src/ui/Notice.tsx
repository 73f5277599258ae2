import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { PINNED_TEXT_SCALE, Text } from './Text';
import { radius, space, useColours } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { caution: 'alert-triangle', problem: 'alert-circle' } as const;

interface Props {
  tone: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, message, action }: Props): ReactNode {
  const backgroundColor = useColours()[tone].fill;
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={ICONS[tone]} size="small" tone={tone} />
      <Text role="alert" variant="caption" tone={tone} maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    borderRadius: radius.input,
  },
  message: { flex: 1, paddingVertical: space.medium },
  action: { alignItems: 'center', justifyContent: 'center' },
});
