import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { exportObstacle, pdfShortfalls } from '@/domain/exportRules';
import type { ExportFormat } from '@/domain/services';
import type { Session } from '@/domain/session';
import { Button } from '@/ui/Button';
import { feelSuccess } from '@/ui/haptics';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet, SheetBody } from '@/ui/sheets/Sheet';
import { useToasts } from '@/ui/Toast';
import type { ExportDestination } from '@/work/export/exporter';
import { usePages } from '@/work/queries';
import { useWorkspace } from '@/work/WorkspaceContext';

import { FormatChoice } from './FormatChoice';

export function ExportSheet({ session, close }: { session: Session; close(): void }): ReactNode {
  const { exporter } = useWorkspace();
  const toasts = useToasts();
  const job = useStore(exporter.job);
  const pages = usePages(session.id);
  const [format, setFormat] = useState<ExportFormat>('pdf');

  async function exportTo(destination: ExportDestination): Promise<void> {
    if (!(await exporter.run(session, format, destination))) return;
    feelSuccess();
    close();
    if (destination === 'folder') toasts.show('Saved to the folder');
  }

  if (job?.state === 'running') {
    const isWritten = job.progress === 1;
    const label = isWritten
      ? 'Handing the file over…'
      : `Exported ${Math.round(job.progress * session.pageCount)} of ${session.pageCount}`;
    return (
      <Sheet title="Export">
        <SheetBody>
          <ProgressBar label={label} progress={job.progress} />
          <Button kind="secondary" label="Cancel" disabled={isWritten} onPress={() => exporter.cancel()} />
        </SheetBody>
      </Sheet>
    );
  }

  const obstacle = pages && exportObstacle(pages);
  const shortfalls = pages && format === 'pdf' ? pdfShortfalls(pages) : [];
  const isBlocked = obstacle !== null;
  return (
    <Sheet title="Export" onDismiss={close}>
      <SheetBody>
        <FormatChoice value={format} onChange={setFormat} />
        {(obstacle ? [obstacle] : shortfalls).map((message) => (
          <Notice key={message} tone="caution" message={message} />
        ))}
        {job?.failure !== undefined && <Notice tone="problem" message={job.failure} />}
        <Button icon="share" label="Share" disabled={isBlocked} onPress={() => exportTo('share')} />
        <Button
          kind="secondary"
          icon="folder"
          label="Save to folder"
          disabled={isBlocked}
          onPress={() => exportTo('folder')}
        />
      </SheetBody>
    </Sheet>
  );
}
