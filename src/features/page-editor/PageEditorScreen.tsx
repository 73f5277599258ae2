import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isWaiting, REPLACE_EDITS_QUESTION, type Page } from '@/domain/page';
import { Button, IconButton } from '@/ui/Button';
import { NotFoundScreen } from '@/ui/DeadEnds';
import { Header } from '@/ui/Header';
import { ActionBar, Screen } from '@/ui/Screen';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { space } from '@/ui/theme';
import { useToasts } from '@/ui/Toast';
import { useIsKeyboardOpen } from '@/ui/useIsKeyboardOpen';
import { usePage, useSession } from '@/work/queries';
import { useImageCheck } from '@/work/useImageCheck';
import { useWorkspace } from '@/work/WorkspaceContext';

import { ImageCard } from './ImageCard';
import { TextCard } from './TextCard';
import { TextTools } from './TextTools';
import { useDraft } from './useDraft';

function PageEditor({ page }: { page: Page }): ReactNode {
  const { store, queue } = useWorkspace();
  const { confirm } = useDialogs();
  const { attempt } = useToasts();
  const isTyping = useIsKeyboardOpen();
  const pageCount = useSession(page.sessionId)?.pageCount;
  const draft = useDraft(page);
  useImageCheck(page);
  useEffect(() => queue.prefer(page.sessionId), [queue, page.sessionId]);

  async function turnTo(position: number): Promise<void> {
    if (!(await draft.mayLeave())) return;
    await attempt("That page couldn't be opened", async () => {
      const pageId = await store.pages.idAt(page.sessionId, position);
      if (pageId) router.setParams({ pageId });
    });
  }

  async function rerun(): Promise<void> {
    if (draft.isEdited && !(await confirm({ ...REPLACE_EDITS_QUESTION, confirmLabel: 'Replace edits' }))) return;
    if (await attempt("The page couldn't be queued", () => store.ocr.rerun(page))) draft.drop();
  }

  const save = { label: 'Save', disabled: !draft.isUnsaved, onPress: draft.save };
  // A small phone has room for only a few lines above the keyboard, so the bars below give way and Save moves up.
  const typingTools = (
    <View style={styles.typingTools}>
      <IconButton icon="chevron-down" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
      <Button {...save} />
    </View>
  );
  const pageTurners = (
    <>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={page.position === 0}
        onPress={() => turnTo(page.position - 1)}
      />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={page.position + 1 === pageCount}
        onPress={() => turnTo(page.position + 1)}
      />
    </>
  );

  return (
    <Screen>
      <Header title={`Page ${page.position + 1}${pageCount ? ` of ${pageCount}` : ''}`}>
        {isTyping ? typingTools : pageTurners}
      </Header>
      <View style={styles.cards}>
        <ImageCard page={page} isCompact={isTyping} />
        <TextCard page={page} draft={draft} />
        {!isTyping && <TextTools text={draft.text} canRerun={!isWaiting(page)} onRerun={rerun} />}
      </View>
      {!isTyping && (
        <ActionBar>
          <Button grows {...save} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function PageEditorScreen({ pageId }: { pageId: string }): ReactNode {
  const page = usePage(pageId);
  if (page === null) return <NotFoundScreen />;
  return page ? <PageEditor key={page.id} page={page} /> : <Screen />;
}

const styles = StyleSheet.create({
  typingTools: { flexDirection: 'row', paddingRight: space.medium },
  cards: { flex: 1, gap: space.small, paddingHorizontal: space.gutter, paddingBottom: space.small },
});
