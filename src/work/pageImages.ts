import { IMAGE_MISSING, type PageImage, type PageSummary } from '@/domain/page';
import { Problem, STORAGE_FULL } from '@/domain/problem';
import type { QuarterTurns } from '@/domain/recognition';
import { JPEG_QUALITIES } from '@/domain/settings';
import { turned, type Size } from '@/domain/size';
import type { TurnedImage } from '@/domain/store';

import { releaseFiles } from './housekeeping';
import { PAGES_FOLDER, type Resources } from './resources';

export const STORED_IMAGE = { quality: JPEG_QUALITIES.high, longestSide: 4096 };
const THUMBNAIL = { quality: 0.7, longestSide: 560 };

/** Saving an edit or deleting a session needs free space too, so pages stop short of the last of it. */
const BYTES_KEPT_FREE = 30_000_000;

/** Has `write` make a new page image, adds its thumbnail, and offers both to `adopt`. If no page takes them, they go. */
export async function withNewImage(
  resources: Resources,
  write: (uri: string) => Promise<Size>,
  adopt: (image: PageImage) => Promise<void>,
): Promise<void> {
  const { store, files, images, system } = resources;
  if ((await files.freeBytes()) < BYTES_KEPT_FREE) throw new Problem(STORAGE_FULL);

  const stem = `${PAGES_FOLDER}/${system.newId()}`;
  const imagePath = `${stem}.jpg`;
  const thumbnailPath = `${stem}.thumbnail.jpg`;
  await store.looseFiles.reserve([imagePath, thumbnailPath]);
  try {
    const { width, height } = await write(files.documentUri(imagePath));
    await images.writeJpeg(files.documentUri(imagePath), files.documentUri(thumbnailPath), THUMBNAIL);
    await adopt({ imagePath, thumbnailPath, width, height });
  } finally {
    await releaseFiles(resources, [imagePath, thumbnailPath]);
  }
}

/** Turning writes a new file, so the page keeps a whole image whatever happens before `adopt` commits. */
export function withTurnedImage(
  resources: Resources,
  page: PageSummary,
  quarterTurns: QuarterTurns,
  adopt: (image: TurnedImage) => Promise<void>,
): Promise<void> {
  const { files, images } = resources;
  return withNewImage(
    resources,
    (uri) => images.writeJpeg(files.documentUri(page.imagePath), uri, { ...STORED_IMAGE, quarterTurns }),
    (image) => adopt({ ...image, sizeInPoints: page.sizeInPoints && turned(page.sizeInPoints, quarterTurns) }),
  );
}

/** Marks the page failed if its image is gone. */
export async function checkImage({ store, files }: Resources, page: PageSummary): Promise<void> {
  const exists = await files.exists(files.documentUri(page.imagePath));
  if (!exists && page.ocrError !== IMAGE_MISSING) await store.ocr.fail(page, IMAGE_MISSING);
}
