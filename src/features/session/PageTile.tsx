import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { remarkOn, type PageSummary } from '@/domain/page';
import { StatusBadge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Thumbnail } from '@/ui/Thumbnail';
import { Touchable } from '@/ui/Touchable';
import { useImageCheck } from '@/work/useImageCheck';
import { useWorkspace } from '@/work/WorkspaceContext';

import { usePageMenu } from './usePageMenu';

interface Props {
  page: PageSummary;
  pageCount: number;
}

export const PageTile = memo(function PageTile({ page, pageCount }: Props): ReactNode {
  const { files } = useWorkspace();
  const showMenu = usePageMenu(page, pageCount);
  useImageCheck(page);
  const name = `Page ${page.position + 1}`;
  const remark = remarkOn(page);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[name, page.ocrStatus, page.edited && 'edited', remark].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/page/${page.id}`)}
        onLongPress={showMenu}
        style={styles.body}
      >
        <Thumbnail uri={files.documentUri(page.thumbnailPath)} style={styles.thumbnail} />
        <View style={styles.caption}>
          <Text variant="label">{name}</Text>
          {remark !== null && (
            <Text variant="caption" tone={page.ocrStatus === 'failed' ? 'problem' : 'muted'}>
              {remark}
            </Text>
          )}
        </View>
        <View style={styles.badges}>
          <StatusBadge status={page.ocrStatus} />
          {page.edited && <StatusBadge status="edited" />}
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton icon="more-vertical" label={`Options for ${name.toLowerCase()}`} onPress={showMenu} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, padding: space.small, gap: space.tiny },
  thumbnail: { width: '100%', aspectRatio: 0.78, marginBottom: space.tiny },
  caption: { flexGrow: 1, marginRight: TOUCH_TARGET / 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny, marginRight: TOUCH_TARGET / 2 },
  menu: { position: 'absolute', right: 0, bottom: 0 },
});
