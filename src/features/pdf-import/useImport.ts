import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { Language } from '@/domain/language';
import { lengthOf, type PageRange } from '@/domain/pageNumbers';
import { titleForPdf } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { closePdf, importPdf, type OpenPdf } from '@/work/pdfImport';
import { useWorkspace } from '@/work/WorkspaceContext';

interface Import {
  progress: { imported: number; total: number } | null;
  start(range: PageRange, language: Language): Promise<void>;
  cancel(): void;
}

function describeShortfall(imported: number, range: PageRange): string {
  if (imported === 0) return 'No pages were imported.';
  return `Imported ${imported} of ${countOf(lengthOf(range), 'page')}, up to page ${range.from + imported - 1} of the PDF.`;
}

/** Leaving the screen cancels the import and removes the picker's copy of the file. */
export function useImport(pdf: OpenPdf, sessionId?: string): Import {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { inform } = useDialogs();
  const [progress, setProgress] = useState<Import['progress']>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      running.current?.abort();
      void closePdf(workspace, pdf);
    },
    [workspace, pdf],
  );

  async function start(range: PageRange, language: Language): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const destination = sessionId
      ? { sessionId }
      : { sessionId: workspace.system.newId(), newTitle: titleForPdf(pdf.name) };
    const onProgress = (imported: number): void => setProgress({ imported, total: lengthOf(range) });
    onProgress(0);
    const { imported, stoppedBy } = await importPdf(
      workspace,
      { pdf, range, language, destination },
      { signal: running.current.signal, onProgress },
    );
    running.current = null;
    setProgress(null);

    if (imported > 0 && navigation.isFocused()) {
      router.dismissAll();
      router.push(`/session/${destination.sessionId}`);
    }
    if (stoppedBy) await inform({ title: stoppedBy, message: describeShortfall(imported, range) });
  }

  return { progress, start, cancel: () => running.current?.abort() };
}
