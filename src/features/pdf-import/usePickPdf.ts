import { router } from 'expo-router';
import { useRef } from 'react';
import { create } from 'zustand';

import type { Session } from '@/domain/session';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { openPdf, type OpenPdf } from '@/work/pdfImport';
import { useWorkspace } from '@/work/WorkspaceContext';

export interface PickedPdf {
  pdf: OpenPdf;
  /** The session to add to, or null for a new one. */
  session: Session | null;
}

/** The file on the import screen. It is no route parameter, so a link cannot point that screen at other files. */
export const usePickedPdf = create<PickedPdf | null>(() => null);

/** Opens the file picker, then the import screen if the file is a readable PDF. */
export function usePickPdf(sessionId?: string): () => void {
  const workspace = useWorkspace();
  const { inform } = useDialogs();
  const { attempt } = useToasts();
  const isPicking = useRef(false);

  async function pick(): Promise<void> {
    const file = await workspace.pickers.pickPdf();
    if (!file) return;
    const pdf = await openPdf(workspace, file);
    if (!pdf)
      return inform({ title: "This PDF can't be opened.", message: 'It may be damaged, or protected by a password.' });
    const session = sessionId ? await workspace.store.sessions.get(sessionId) : null;
    usePickedPdf.setState({ pdf, session });
    router.navigate('/import');
  }

  return async () => {
    if (isPicking.current) return;
    isPicking.current = true;
    await attempt("The file couldn't be fetched", pick);
    isPicking.current = false;
  };
}
