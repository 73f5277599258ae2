import { router } from 'expo-router';
import { useCallback } from 'react';

import { describeSave } from '@/domain/saveReport';
import { useOpenSheet } from '@/ui/sheets/SheetProvider';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';

import { SessionChooser, type Saved } from './SessionChooser';

/** Saves the pending captures into the session on screen, or else asks where they go. Then says how it went. */
export function useSessionChooser(): (openSessionId?: string) => Promise<void> {
  const openSheet = useOpenSheet();
  const { inform } = useDialogs();
  const toasts = useToasts();

  return useCallback(
    async (openSessionId) => {
      const saved = await openSheet<Saved>((close) => <SessionChooser firstChoice={openSessionId} close={close} />);
      if (!saved) return;
      const { sessionId, report } = saved;
      if (report.saved > 0 && sessionId !== openSessionId) router.push(`/session/${sessionId}`);
      if (report.saved === report.total) toasts.show(describeSave(report));
      else await inform({ title: "Some pages weren't saved", message: describeSave(report) });
    },
    [openSheet, inform, toasts],
  );
}
