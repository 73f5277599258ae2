import { createStore } from 'zustand';

import { explain } from '@/domain/problem';
import type { SaveReport } from '@/domain/saveReport';
import { UnreadableImageError } from '@/domain/services';
import type { Destination } from '@/domain/session';

import { STORED_IMAGE, withNewImage } from './pageImages';
import { CAPTURES_FOLDER, type Resources } from './resources';

export const FROM_CAMERA = { source: 'camera', sourcePdfName: null, sourcePdfPage: null, sizeInPoints: null } as const;

export interface Pending {
  paths: string[];
  saving: { current: number; total: number } | null;
}

/** Scanned images that are in no session yet. They wait in app storage, named in capture order, and survive a kill. */
export class Captures {
  readonly pending = createStore<Pending>(() => ({ paths: [], saving: null }));
  private lastNumber = 0;

  constructor(private readonly resources: Resources) {}

  get paths(): string[] {
    return this.pending.getState().paths;
  }

  async recoverAfterRestart(): Promise<void> {
    const { files, scanner } = this.resources;
    const names = (await files.list(files.documentUri(CAPTURES_FOLDER))).sort();
    this.lastNumber = parseInt(names.at(-1) ?? '0', 10);
    this.pending.setState({ paths: names.map((name) => `${CAPTURES_FOLDER}/${name}`) });
    await this.keep(await scanner.unclaimedCaptures());
  }

  /** Returns how many could not be moved. Those stay with the scanner, where the next start looks for them. */
  async keep(uris: string[]): Promise<number> {
    const { files, system } = this.resources;
    let failures = 0;
    for (const uri of uris) {
      const path = `${CAPTURES_FOLDER}/${String(++this.lastNumber).padStart(6, '0')}-${system.newId()}.jpg`;
      try {
        await files.move(uri, files.documentUri(path));
        this.pending.setState({ paths: [...this.paths, path] });
      } catch {
        failures++;
      }
    }
    return failures;
  }

  /** A bad capture costs only its own page. A full disk or session stops there, and the rest stay pending. */
  async saveTo(destination: Destination): Promise<SaveReport> {
    const { paths } = this;
    const report: SaveReport = { total: paths.length, saved: 0, unreadable: [], failed: [], stoppedBy: null };
    this.pending.setState({ saving: { current: 1, total: paths.length } });
    await this.resources.system.keepAwakeWhile(async () => {
      for (let current = 1; current <= paths.length && !report.stoppedBy; current++) {
        this.pending.setState({ saving: { current, total: paths.length } });
        const path = paths[current - 1];
        try {
          if (await this.savePage(path, destination)) report.saved++;
          else report.unreadable.push(current);
          this.pending.setState({ paths: this.paths.filter((other) => other !== path) });
        } catch (error) {
          report.stoppedBy = explain(error, null);
          if (!report.stoppedBy) report.failed.push(current);
        }
      }
    });
    this.pending.setState({ saving: null });
    return report;
  }

  async discard(): Promise<void> {
    const { files } = this.resources;
    await files.remove(files.documentUri(CAPTURES_FOLDER));
    this.pending.setState({ paths: [] });
  }

  private async savePage(capturePath: string, destination: Destination): Promise<boolean> {
    const { store, files, images, system } = this.resources;
    const captureUri = files.documentUri(capturePath);
    const { defaultLanguage: language } = await store.settings.get();
    try {
      await withNewImage(
        this.resources,
        (uri) => images.writeJpeg(captureUri, uri, STORED_IMAGE),
        (image) =>
          store.pages.add(destination, { ...image, ...FROM_CAMERA, id: system.newId(), language, capturePath }),
      );
      return true;
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
      await files.remove(captureUri);
      return false;
    }
  }
}
