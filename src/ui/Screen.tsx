import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from './theme';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

interface Props {
  children?: ReactNode;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({ children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardOpen() ? 0 : bottom;
  // Android draws edge to edge, so it no longer shrinks the window for the keyboard and needs the padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollingSections({ children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={useStyles().sections} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

/** The buttons pinned to the foot of a screen, with an optional status above them. */
export function ActionBar({ children, status }: Props & { status?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.actionBar}>
      {status}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.canvas },
  sections: { padding: space.gutter, paddingTop: space.small, gap: space.large },
  actionBar: {
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingVertical: space.medium,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  actions: { flexDirection: 'row', gap: space.medium },
}));
