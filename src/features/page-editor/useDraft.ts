import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { asStoredText, type Page } from '@/domain/page';
import { feelSuccess } from '@/ui/haptics';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { useWorkspace } from '@/work/WorkspaceContext';

export interface Draft {
  text: string;
  isUnsaved: boolean;
  isEdited: boolean;
  change(text: string): void;
  save(): Promise<void>;
  /** Goes back to showing the stored text. */
  drop(): void;
  /** Asks first if there is unsaved text. */
  mayLeave(): Promise<boolean>;
}

/** Shows the stored text until the user types. From then on a result from OCR cannot replace what is on screen. */
export function useDraft(page: Page): Draft {
  const { store } = useWorkspace();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const toasts = useToasts();
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? page.text;
  const isUnsaved = typed !== null && asStoredText(typed) !== page.text;

  async function mayLeave(): Promise<boolean> {
    if (!isUnsaved) return true;
    return confirm({
      title: 'Discard your changes?',
      message: "The changes to this page's text haven't been saved.",
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  async function save(): Promise<void> {
    if (!(await toasts.attempt("The text couldn't be saved", () => store.pages.saveText(page, text)))) return;
    feelSuccess();
    toasts.show('Saved');
  }

  return {
    text,
    isUnsaved,
    isEdited: page.edited || isUnsaved,
    change: (changed) => setTyped(changed === page.text ? null : changed),
    save,
    drop: () => setTyped(null),
    mayLeave,
  };
}
