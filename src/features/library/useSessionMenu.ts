import { titleError, type Session } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { deleteSession } from '@/work/pageActions';
import { useWorkspace } from '@/work/WorkspaceContext';

export function useSessionMenu({ id, title, pageCount }: Session): () => void {
  const workspace = useWorkspace();
  const { showMenu, prompt, confirm } = useDialogs();
  const { attempt } = useToasts();

  async function rename(): Promise<void> {
    const typed = await prompt({
      title: 'Rename session',
      label: 'Title',
      initialValue: title,
      submitLabel: 'Rename',
      errorIn: titleError,
    });
    if (typed) await attempt("The session couldn't be renamed", () => workspace.store.sessions.rename(id, typed));
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this session?',
      message: `Its ${countOf(pageCount, 'page')} and all its text will be removed from this phone. This can't be undone.`,
      confirmLabel: 'Delete session',
    });
    if (isSure) await attempt("The session couldn't be deleted", () => deleteSession(workspace, id));
  }

  return () =>
    showMenu({
      title,
      isUserTitle: true,
      items: [
        { icon: 'edit-2', label: 'Rename', onPress: rename },
        { icon: 'trash-2', label: 'Delete', isDestructive: true, onPress: remove },
      ],
    });
}
