import type { Services } from '@/domain/services';

import { Captures } from './captures';
import { Exporter } from './export/exporter';
import { sweepAfterRestart } from './housekeeping';
import { OcrQueue } from './ocrQueue';
import type { Resources } from './resources';

/** Everything that the screens work with. */
export interface Workspace extends Resources {
  captures: Captures;
  queue: OcrQueue;
  exporter: Exporter;
}

/** Opens the database and picks up wherever the last run stopped. No file is touched unless the database opens. */
export async function openWorkspace({ openStore, ...services }: Services): Promise<Workspace> {
  const resources = { ...services, store: await openStore() };
  const captures = new Captures(resources);
  const queue = new OcrQueue(resources);
  // In this order, so that a capture whose page was saved just before a kill is not offered again.
  await sweepAfterRestart(resources);
  await captures.recoverAfterRestart();
  queue.start();
  return { ...resources, captures, queue, exporter: new Exporter(resources) };
}

/** If Android recreated the window while the scanner was open, that scan never returns. This finishes it. */
export async function reopenWorkspace(workspace: Workspace): Promise<Workspace> {
  await workspace.captures.keep(await workspace.scanner.unclaimedCaptures());
  workspace.queue.resume();
  return workspace;
}
