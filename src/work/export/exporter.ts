import { createStore } from 'zustand';

import { exportObstacle } from '@/domain/exportRules';
import { freeFileName } from '@/domain/fileName';
import { explain, Problem } from '@/domain/problem';
import type { ExportFormat } from '@/domain/services';
import type { Session } from '@/domain/session';

import { removeFromCache } from '../housekeeping';
import { checkImage } from '../pageImages';
import { EXPORTS_FOLDER, type Resources } from '../resources';
import { writeExport } from './writeExport';

export type ExportDestination = 'share' | 'folder';

export interface ExportJob {
  sessionId: string;
  format: ExportFormat;
  /** From 0 to 1. */
  progress: number;
  state: 'running' | 'done' | 'failed';
  failure?: string;
}

class Cancelled extends Error {}

/** Writes a session into a cache folder of its own, then hands the whole file to its destination. */
export class Exporter {
  readonly job = createStore<ExportJob | null>(() => null);
  private isCancelled = false;

  constructor(private readonly resources: Resources) {}

  /** Forgets the last job and marks pages that have lost their image, so that the user can be told beforehand. */
  async prepare(session: Session): Promise<void> {
    this.job.setState(null);
    for (const page of await this.resources.store.pages.list(session.id)) await checkImage(this.resources, page);
  }

  /** Returns false if the export was cancelled or failed. */
  async run(session: Session, format: ExportFormat, destination: ExportDestination): Promise<boolean> {
    if (this.job.getState()?.state === 'running') return false;
    const { files, pickers, sharing, system } = this.resources;
    const workFolder = `${EXPORTS_FOLDER}/${system.newId()}`;
    this.isCancelled = false;
    this.job.setState({ sessionId: session.id, format, progress: 0, state: 'running' }, true);
    try {
      const folder = destination === 'folder' ? await pickers.pickFolder() : undefined;
      if (folder === null) throw new Cancelled();
      const name = freeFileName(session.title, format, (await folder?.names()) ?? []);
      const uri = files.cacheUri(`${workFolder}/${name}`);
      await system.keepAwakeWhile(async () => {
        await this.write(session, format, uri, files.cacheUri(`${workFolder}/page.jpg`));
        await folder?.copyIn(uri);
      });
      if (folder) await removeFromCache(this.resources, files.cacheUri(workFolder));
      else await sharing.shareFile(uri, format);
      this.job.setState({ state: 'done' });
      return true;
    } catch (error) {
      await removeFromCache(this.resources, files.cacheUri(workFolder));
      if (error instanceof Cancelled) this.job.setState(null);
      else this.job.setState({ state: 'failed', failure: explain(error, "The export couldn't be finished") });
      return false;
    }
  }

  cancel(): void {
    this.isCancelled = true;
  }

  private async write(session: Session, format: ExportFormat, uri: string, scratchUri: string): Promise<void> {
    const pages = await this.resources.store.pages.list(session.id);
    const obstacle = exportObstacle(pages);
    if (obstacle) throw new Problem(obstacle);
    const onProgress = (progress: number): void => {
      if (this.isCancelled) throw new Cancelled();
      this.job.setState({ progress });
    };
    await writeExport(this.resources, { title: session.title, pages, format, uri, scratchUri, onProgress });
  }
}
