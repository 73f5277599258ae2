import { REPLACE_EDITS_QUESTION, type PageSummary } from '@/domain/page';
import { parsePageNumber, type Parsed } from '@/domain/pageNumbers';
import type { QuarterTurns } from '@/domain/recognition';
import type { MenuItem } from '@/ui/sheets/MenuSheet';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { deletePage, rotatePage } from '@/work/pageActions';
import { useWorkspace } from '@/work/WorkspaceContext';

export function usePageMenu(page: PageSummary, pageCount: number): () => void {
  const workspace = useWorkspace();
  const { showMenu, prompt, confirm } = useDialogs();
  const { attempt } = useToasts();
  const number = page.position + 1;

  async function moveTo(pageNumber: number): Promise<void> {
    await attempt("The page couldn't be moved", () => workspace.store.pages.move(page, pageNumber - 1));
  }

  async function askWhereToMove(): Promise<void> {
    const parse = (typed = ''): Parsed<number> => parsePageNumber(typed, 'Page number', pageCount);
    const answer = await prompt({
      title: `Move page ${number}`,
      label: 'Page number',
      initialValue: String(number),
      inputMode: 'numeric',
      submitLabel: 'Move',
      errorIn: (typed) => parse(typed).error,
    });
    const target = parse(answer).value;
    if (target) await moveTo(target);
  }

  async function rotate(quarterTurns: QuarterTurns): Promise<void> {
    if (page.edited && !(await confirm({ ...REPLACE_EDITS_QUESTION, confirmLabel: 'Rotate and re-run OCR' }))) return;
    await attempt("The page wasn't rotated. Check it, and try again if needed", () =>
      rotatePage(workspace, page, quarterTurns),
    );
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Delete page ${number}?`,
      message: "Its image and text will be removed from this phone. This can't be undone.",
      confirmLabel: 'Delete page',
    });
    if (isSure) await attempt("The page couldn't be deleted", () => deletePage(workspace, page));
  }

  const retry: MenuItem = {
    icon: 'refresh-cw',
    label: 'Retry',
    onPress: () => attempt("The page couldn't be queued", () => workspace.store.ocr.retry([page])),
  };
  return () =>
    showMenu({
      title: `Page ${number}`,
      items: [
        ...(page.ocrStatus === 'failed' ? [retry] : []),
        { icon: 'arrow-up', label: 'Move up', disabled: number === 1, onPress: () => moveTo(number - 1) },
        { icon: 'arrow-down', label: 'Move down', disabled: number === pageCount, onPress: () => moveTo(number + 1) },
        { icon: 'hash', label: 'Move to page…', disabled: pageCount === 1, onPress: askWhereToMove },
        { icon: 'rotate-ccw', label: 'Rotate left', onPress: () => rotate(3) },
        { icon: 'rotate-cw', label: 'Rotate right', onPress: () => rotate(1) },
        { icon: 'trash-2', label: 'Delete', isDestructive: true, onPress: remove },
      ],
    });
}
