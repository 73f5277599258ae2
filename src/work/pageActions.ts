import type { PageSummary } from '@/domain/page';
import type { QuarterTurns } from '@/domain/recognition';
import type { PageKey } from '@/domain/store';

import { removeUnwantedFiles } from './housekeeping';
import { withTurnedImage } from './pageImages';
import type { Resources } from './resources';

export async function deleteSession(resources: Resources, sessionId: string): Promise<void> {
  await resources.store.sessions.remove(sessionId);
  await removeUnwantedFiles(resources);
}

export async function deletePage(resources: Resources, page: PageKey): Promise<void> {
  await resources.store.pages.remove(page);
  await removeUnwantedFiles(resources);
}

/** Turns the image that the user was looking at, and fails if OCR or another turn has replaced it since. */
export function rotatePage(resources: Resources, page: PageSummary, quarterTurns: QuarterTurns): Promise<void> {
  return withTurnedImage(resources, page, quarterTurns, (image) => resources.store.ocr.rerunTurned(page, image));
}
