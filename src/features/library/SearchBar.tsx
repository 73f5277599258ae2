import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Input } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { radius, space, themedStyles } from '@/ui/theme';
import { useWorkspace } from '@/work/WorkspaceContext';

export function SearchBar({ query, onChange }: { query: string; onChange(query: string): void }): ReactNode {
  const styles = useStyles();
  const { system } = useWorkspace();
  const hasQuery = query !== '';

  // Back leaves the results, not the app.
  useFocusEffect(
    useCallback(() => (hasQuery ? system.interceptBack(() => onChange('')) : undefined), [hasQuery, system, onChange]),
  );

  return (
    <View style={styles.bar}>
      <Icon name="search" tone="well" />
      <Input
        role="searchbox"
        aria-label="Search all pages"
        placeholder="Search all pages"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {hasQuery && <IconButton icon="x" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.medium,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  input: { flex: 1, minWidth: 0 },
}));
