import { v7 } from 'uuid';

import type { PageImage } from '@/domain/page';
import type { TextBlock } from '@/domain/recognition';
import type { Store } from '@/domain/store';
import { FROM_CAMERA } from '@/work/captures';

interface Filling {
  title: string;
  pageCount: number;
  blocksAt(position: number): TextBlock[];
  /** Without this, the pages have no image files. */
  writeImage?(image: PageImage): Promise<void>;
}

export const FILLED_PAGE_SIZE = { width: 2100, height: 2970 };

/** Makes a session of read pages straight through the store, for tests and benchmarks that need hundreds. */
export async function fillSession(store: Store, { title, pageCount, blocksAt, writeImage }: Filling): Promise<string> {
  const sessionId = v7();
  for (let position = 0; position < pageCount; position++) {
    const id = v7();
    const image = { ...FILLED_PAGE_SIZE, imagePath: `pages/${id}.jpg`, thumbnailPath: `pages/${id}.thumbnail.jpg` };
    await writeImage?.(image);
    await store.pages.add({ sessionId, newTitle: title }, { ...image, ...FROM_CAMERA, id, language: 'hi' });
    const page = await store.pages.summary(id);
    if (page) await store.ocr.finish(page, blocksAt(position));
  }
  return sessionId;
}
