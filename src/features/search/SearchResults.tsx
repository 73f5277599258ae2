import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SearchHit } from '@/domain/store';
import { countOf } from '@/domain/wording';
import { CardList } from '@/ui/CardList';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { space, useColours } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useStored, type StoreQuery } from '@/work/useStored';

import { ResultCard } from './ResultCard';

const TYPING_PAUSE_MILLISECONDS = 280;
const FIRST_RESULTS = 50;

interface Request {
  query: string;
  limit: number;
}

function resultsFor({ query, limit }: Request): StoreQuery<Request & { hits: SearchHit[]; hasMore: boolean }> {
  return {
    async load(store) {
      const hits = await store.search(query, limit + 1);
      return { query, limit, hits: hits.slice(0, limit), hasMore: hits.length > limit };
    },
    isAffectedBy: (change) => change.kind !== 'settings',
  };
}

function Count({ pages, hasMore }: { pages: number; hasMore: boolean }): ReactNode {
  const sentence = `Found on ${hasMore ? 'more than ' : ''}${countOf(pages, 'page')}`;
  useAnnouncement(sentence);
  return (
    <Text variant="caption" tone="muted">
      {sentence}
    </Text>
  );
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const colours = useColours();
  const [request, setRequest] = useState<Request>({ query: '', limit: FIRST_RESULTS });
  const results = useStored(useMemo(() => resultsFor(request), [request]));

  useEffect(() => {
    const timer = setTimeout(() => setRequest({ query, limit: FIRST_RESULTS }), TYPING_PAUSE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [query]);

  if (!results?.query)
    return (
      <ActivityIndicator accessible accessibilityLabel="Searching" color={colours.accent.fill} style={styles.spinner} />
    );
  const { hits, hasMore, limit } = results;
  if (hits.length === 0)
    return <EmptyState icon="search" title="No matches" message="Try a shorter word, or another spelling." />;

  return (
    <CardList
      key={results.query}
      data={hits}
      keyExtractor={(hit) => hit.pageId}
      renderCard={(hit) => <ResultCard {...hit} query={results.query} />}
      ListHeaderComponent={<Count pages={hits.length} hasMore={hasMore} />}
      onEndReached={() => {
        // Doubling keeps the whole cost of scrolling to the end within twice that of one full search.
        if (hasMore && results.query === query) setRequest({ query, limit: 2 * limit });
      }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: space.huge },
});
