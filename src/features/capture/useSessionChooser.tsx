import { router } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

import { describeSave } from '@/domain/saveReport';
import { useOpenSheet } from '@/ui/sheets/SheetProvider';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';

import { SessionChooser, type Saved } from './SessionChooser';

/** Whether the chooser was last closed without saving. */
export const useIsPutOff = create(() => false);

interface Options {
  /** The session on screen, if any. */
  openSessionId?: string;
  /** Saves into the open session without asking. */
  savesAtOnce?: boolean;
}

/** Asks where the pending captures go, then shows that session and says how the saving went. */
export function useSessionChooser(): (options?: Options) => Promise<void> {
  const openSheet = useOpenSheet();
  const { inform } = useDialogs();
  const toasts = useToasts();

  return useCallback(
    async ({ openSessionId, savesAtOnce }: Options = {}) => {
      const firstChoice = savesAtOnce ? openSessionId : undefined;
      useIsPutOff.setState(false);
      const saved = await openSheet<Saved>((close) => <SessionChooser firstChoice={firstChoice} close={close} />);
      if (!saved) return useIsPutOff.setState(true);
      const { sessionId, report } = saved;
      if (report.saved > 0 && sessionId !== openSessionId) router.push(`/session/${sessionId}`);
      if (report.saved === report.total) toasts.show(describeSave(report));
      else await inform({ title: "Some pages weren't saved", message: describeSave(report) });
    },
    [openSheet, inform, toasts],
  );
}
