import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { foldQuery } from '@/domain/search/fold';
import type { Session } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { Button, IconButton } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { EmptyState } from '@/ui/EmptyState';
import { ActionBar, Screen } from '@/ui/Screen';
import { PINNED_TEXT_SCALE, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useSessions } from '@/work/queries';

import { SearchBar } from './SearchBar';
import { SessionCard } from './SessionCard';

interface Props {
  onNew(): void;
  onScan(): void;
  onImport(): void;
  /** Shown under the search bar. */
  notice: ReactNode;
  readingStatus: ReactNode;
  renderSearch(query: string): ReactNode;
}

function Sessions({
  sessions,
  onScan,
  onImport,
}: { sessions?: Session[] } & Pick<Props, 'onScan' | 'onImport'>): ReactNode {
  if (sessions?.length === 0) {
    return (
      <EmptyState
        icon="book-open"
        title="No sessions yet"
        message="Scan Hindi, Marathi, Nepali or Sanskrit pages. Panna reads them on this phone."
      >
        <Button icon="camera" label="Scan" onPress={onScan} />
        <Button kind="secondary" icon="file-plus" label="Import PDF" onPress={onImport} />
      </EmptyState>
    );
  }
  return (
    <CardList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderCard={(session) => <SessionCard {...session} />}
    />
  );
}

export function LibraryScreen({ onNew, notice, readingStatus, renderSearch, ...actions }: Props): ReactNode {
  const sessions = useSessions();
  const [query, setQuery] = useState('');
  const isEmpty = sessions?.length === 0;

  return (
    <Screen>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            Library
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {sessions ? countOf(sessions.length, 'session') : ' '}
          </Text>
        </View>
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
      <View style={styles.tools}>
        <SearchBar query={query} onChange={setQuery} />
        {notice}
      </View>
      {foldQuery(query) === '' ? (
        <>
          <Sessions sessions={sessions} {...actions} />
          <ActionBar status={readingStatus}>
            <Button grows kind={isEmpty ? 'secondary' : 'primary'} icon="plus" label="New" onPress={onNew} />
          </ActionBar>
        </>
      ) : (
        renderSearch(query)
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.gutter,
    paddingBottom: space.medium,
    paddingRight: space.tiny,
  },
  words: { flex: 1 },
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.small, gap: space.medium },
});
