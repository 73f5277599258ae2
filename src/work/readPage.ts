import { IMAGE_MISSING, type PageSummary } from '@/domain/page';
import { explain, messageOf, Problem } from '@/domain/problem';

import { withTurnedImage } from './pageImages';
import type { Resources } from './resources';

/** Takes a claimed page to done or failed. It rejects only if even the failure cannot be saved. */
export async function readPage(resources: Resources, page: PageSummary): Promise<void> {
  const { store, files, recognizer } = resources;
  const imageUri = files.documentUri(page.imagePath);
  try {
    if (!(await files.exists(imageUri))) throw new Problem(IMAGE_MISSING);
    const { blocks, quarterTurns } = await recognizer.recognize(imageUri, page.language, {
      keepOrientation: page.turnedByUser,
    });
    if (quarterTurns === 0) await store.ocr.finish(page, blocks);
    else await withTurnedImage(resources, page, quarterTurns, (upright) => store.ocr.finish(page, blocks, upright));
  } catch (error) {
    await store.ocr.fail(page, explain(error, messageOf(error)));
  }
}
