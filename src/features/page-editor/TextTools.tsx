import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { PINNED_TEXT_SCALE, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useToasts } from '@/ui/Toast';
import { Touchable } from '@/ui/Touchable';
import { useWorkspace } from '@/work/WorkspaceContext';

function Tool({
  icon,
  label,
  ...props
}: {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.tool} {...props}>
      <Icon name={icon} tone="tint" />
      <Text variant="badge" tone="tint" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextTools({
  text,
  canRerun,
  onRerun,
}: {
  text: string;
  canRerun: boolean;
  onRerun(): void;
}): ReactNode {
  const { sharing } = useWorkspace();
  const { attempt, show } = useToasts();
  const isEmpty = text.trim() === '';

  async function copy(): Promise<void> {
    if (await attempt("The text couldn't be copied", () => sharing.copyText(text))) show('Copied');
  }

  async function share(): Promise<void> {
    await attempt("The text couldn't be shared", () => sharing.shareText(text));
  }

  return (
    <View style={styles.tools}>
      <Tool icon="copy" label="Copy all" disabled={isEmpty} onPress={copy} />
      <Tool icon="share-2" label="Share text" disabled={isEmpty} onPress={share} />
      <Tool icon="refresh-cw" label="Re-run OCR" disabled={!canRerun} onPress={onRerun} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.tiny },
});
