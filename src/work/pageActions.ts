import { IMAGE_MISSING } from '@/domain/page';
import { Problem } from '@/domain/problem';
import type { QuarterTurns } from '@/domain/recognition';
import type { PageKey } from '@/domain/store';

import { removeUnwantedFiles } from './housekeeping';
import { checkImage, withTurnedImage } from './pageImages';
import type { Resources } from './resources';

export async function deleteSession(resources: Resources, sessionId: string): Promise<void> {
  await resources.store.sessions.remove(sessionId);
  await removeUnwantedFiles(resources);
}

export async function deletePage(resources: Resources, page: PageKey): Promise<void> {
  await resources.store.pages.remove(page);
  await removeUnwantedFiles(resources);
}

export async function rotatePage(resources: Resources, pageId: string, quarterTurns: QuarterTurns): Promise<void> {
  const { store } = resources;
  const page = await store.pages.summary(pageId);
  if (!page) return;
  if (!(await checkImage(resources, page))) throw new Problem(IMAGE_MISSING);
  await withTurnedImage(resources, page, quarterTurns, (image) => store.ocr.rerunTurned(page, image));
}
