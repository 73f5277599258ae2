import { createStore } from 'zustand';

import { explain } from '@/domain/problem';

import { readPage } from './readPage';
import type { Resources } from './resources';

export interface QueueStatus {
  /** Which page of this run is being read, or null while the queue rests. */
  progress: { current: number; total: number } | null;
  /** Why the queue cannot save its results. It then waits for `resume`. */
  stalledBy: string | null;
}

/** Reads waiting pages, one at a time. The database is the queue, so a restart loses nothing. */
export class OcrQueue {
  readonly status = createStore<QueueStatus>(() => ({ progress: null, stalledBy: null }));
  private preferredSessionId: string | null = null;
  private hasRecovered = false;
  private isPaused = false;
  private isRunScheduled = false;
  private lastRun = Promise.resolve();

  constructor(private readonly resources: Resources) {}

  start(): void {
    this.resources.store.subscribe(() => this.scheduleRun());
    this.scheduleRun();
  }

  resume(): void {
    this.isPaused = false;
    this.status.setState({ stalledBy: null });
    this.scheduleRun();
  }

  /** This session's pages are read before any others. */
  prefer(sessionId: string): void {
    this.preferredSessionId = sessionId;
  }

  /** Starts no new page until the work ends. */
  async pauseWhile<Result>(work: () => Promise<Result>): Promise<Result> {
    this.isPaused = true;
    try {
      return await work();
    } finally {
      this.resume();
    }
  }

  private scheduleRun(): void {
    if (this.isRunScheduled) return;
    this.isRunScheduled = true;
    this.lastRun = this.lastRun.then(() => {
      this.isRunScheduled = false;
      return this.run();
    });
  }

  private async run(): Promise<void> {
    const { store, system } = this.resources;
    if (this.status.getState().stalledBy) return;
    try {
      if (!this.hasRecovered) await store.ocr.recoverInterrupted();
      this.hasRecovered = true;
      if ((await store.ocr.waitingCount()) > 0) await system.keepAwakeWhile(() => this.readWaitingPages());
      this.status.setState({ progress: null });
    } catch (error) {
      this.status.setState({ progress: null, stalledBy: explain(error, "The text couldn't be saved") });
    }
  }

  private async readWaitingPages(): Promise<void> {
    const { ocr } = this.resources.store;
    for (let finished = 0; !this.isPaused; finished++) {
      const page = await ocr.claimNext(this.preferredSessionId);
      if (!page) return;
      this.status.setState({ progress: { current: finished + 1, total: finished + (await ocr.waitingCount()) } });
      await readPage(this.resources, page);
    }
  }
}
