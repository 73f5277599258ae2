import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeSave, type SaveReport } from '@/domain/saveReport';
import { titleForScan, type Destination } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet, SheetBody } from '@/ui/sheets/Sheet';
import type { CloseSheet } from '@/ui/sheets/SheetProvider';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { useWorkspace } from '@/work/WorkspaceContext';

import { Destinations } from './Destinations';

export interface Saved {
  sessionId: string;
  report: SaveReport;
}

interface Props {
  /** A session to try before asking. */
  firstChoice?: string;
  close: CloseSheet<Saved>;
}

/** Stays open until every pending capture is saved, discarded or put off. */
export function SessionChooser({ firstChoice, close }: Props): ReactNode {
  const { captures } = useWorkspace();
  const { confirm } = useDialogs();
  const { attempt } = useToasts();
  const { paths, saving } = useStore(captures.pending);
  const [title, setTitle] = useState(() => titleForScan(new Date()));
  const [shortfall, setShortfall] = useState<SaveReport | null>(null);
  const pages = countOf(paths.length, 'page');

  function saveTo(destination: Destination): void {
    if (captures.pending.getState().saving) return;
    void captures.saveTo(destination).then((report) => {
      if (captures.paths.length > 0) setShortfall(report);
      else close({ sessionId: destination.sessionId, report });
    });
  }

  async function askToDiscard(): Promise<void> {
    const isSure = await confirm({
      title: `Discard ${pages}?`,
      message: "This scan isn't in a session yet. If you discard it, you will have to scan again.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
    });
    if (!isSure) return;
    close();
    await attempt("The pages couldn't be discarded", () => captures.discard());
  }

  const tryFirstChoice = useEffectEvent(() => firstChoice && saveTo({ sessionId: firstChoice }));
  useEffect(() => void tryFirstChoice(), []);

  if (paths.length === 0) return null;
  if (saving) {
    return (
      <Sheet title="Saving pages">
        <SheetBody>
          <ProgressBar
            label={`Saving ${saving.current} of ${saving.total}`}
            progress={(saving.current - 1) / saving.total}
          />
        </SheetBody>
      </Sheet>
    );
  }
  const notice = shortfall && (
    <Notice
      tone="caution"
      message={`${describeSave(shortfall)} ${pages} still to save.`}
      action={{ label: 'Later', onPress: () => close() }}
    />
  );
  return (
    <Sheet title={`Save ${pages}`} onDismiss={askToDiscard}>
      <Destinations capturePaths={paths} notice={notice} title={title} onChangeTitle={setTitle} onChoose={saveTo} />
    </Sheet>
  );
}
