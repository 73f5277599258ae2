import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWaiting } from '@/domain/page';
import type { Session } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { NotFoundScreen } from '@/ui/DeadEnds';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { ActionBar, Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { useToasts } from '@/ui/Toast';
import { usePages, useSession } from '@/work/queries';
import { useWorkspace } from '@/work/WorkspaceContext';

import { PageTile } from './PageTile';

interface Props {
  sessionId: string;
  /** Shown while any of this session's pages wait to be read. */
  readingStatus: ReactNode;
  onAddPages(): void;
  onExport(session: Session): void;
}

export function SessionScreen({ sessionId, readingStatus, onAddPages, onExport }: Props): ReactNode {
  const { store, queue } = useWorkspace();
  const { attempt } = useToasts();
  const session = useSession(sessionId);
  const pages = usePages(sessionId);
  useEffect(() => queue.prefer(sessionId), [queue, sessionId]);

  if (session === null) return <NotFoundScreen />;
  if (!session || !pages) return <Screen />;
  const failed = pages.filter((page) => page.ocrStatus === 'failed');
  const retry = (): Promise<boolean> => attempt("The pages couldn't be queued", () => store.ocr.retry(failed));

  return (
    <Screen>
      <Header title={session.title} isUserTitle detail={countOf(pages.length, 'page')} />
      {failed.length > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="problem"
            message={`${countOf(failed.length, 'page')} failed.`}
            action={{ label: 'Retry', onPress: retry }}
          />
        </View>
      )}
      {pages.length === 0 ? (
        <EmptyState icon="file" title="No pages" message="Scan some pages, or import a PDF." />
      ) : (
        <CardList
          data={pages}
          numColumns={2}
          keyExtractor={(page) => page.id}
          renderCard={(page) => <PageTile page={page} pageCount={pages.length} />}
        />
      )}
      <ActionBar status={pages.some(isWaiting) && readingStatus}>
        <Button
          grows
          kind={pages.length === 0 ? 'primary' : 'secondary'}
          icon="plus"
          label="Add pages"
          onPress={onAddPages}
        />
        {pages.length > 0 && <Button grows icon="share" label="Export" onPress={() => onExport(session)} />}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.tiny },
});
