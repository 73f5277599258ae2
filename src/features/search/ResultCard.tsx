import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { snippetOf } from '@/domain/search/snippet';
import type { SearchHit } from '@/domain/store';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { space, themedStyles, typography } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { usePage } from '@/work/queries';

/** Loads its own page, so only the results on screen hold any text. */
export const ResultCard = memo(function ResultCard({
  pageId,
  sessionTitle,
  position,
  query,
}: SearchHit & { query: string }): ReactNode {
  const styles = useStyles();
  const page = usePage(pageId);
  // A reused card holds its previous page until the new one has loaded.
  const text = page?.id === pageId ? page.text : '';
  const snippet = useMemo(() => snippetOf(text, query), [text, query]);

  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/page/${pageId}`)} style={styles.body}>
        <View style={styles.heading}>
          <Text variant="userTitle" numberOfLines={1} style={styles.title}>
            {sessionTitle}
          </Text>
          <Badge tone="well" label={`Page ${position + 1}`} />
        </View>
        <Text variant="userText" tone="muted" numberOfLines={2} style={styles.snippet}>
          {snippet?.before}
          <Text variant="userTitle" tone="tint" style={styles.match}>
            {snippet?.match}
          </Text>
          {snippet?.after}
        </Text>
      </Touchable>
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  body: { padding: space.medium, gap: space.tiny },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  title: { flex: 1 },
  snippet: { minHeight: 2 * typography.userText.lineHeight },
  match: { backgroundColor: colours.tint.fill },
}));
