import type { Language } from '@/domain/language';
import type { PageRange } from '@/domain/pageNumbers';
import { explain } from '@/domain/problem';
import { renderSize } from '@/domain/renderSize';
import type { PickedFile } from '@/domain/services';
import type { Destination } from '@/domain/session';

import { removeFromCache } from './housekeeping';
import { STORED_IMAGE, withNewImage } from './pageImages';
import type { Resources } from './resources';

const CANCELLED = 'Import cancelled';

export interface OpenPdf extends PickedFile {
  pageCount: number;
}

export interface ImportRequest {
  pdf: OpenPdf;
  range: PageRange;
  language: Language;
  destination: Destination;
}

export interface ImportReport {
  imported: number;
  /** Why it ended before the range did. */
  stoppedBy: string | null;
}

/** Removes the picker's copy. */
export function closePdf(resources: Resources, file: PickedFile): Promise<void> {
  return removeFromCache(resources, file.uri);
}

/** Gives null for a file that is locked, damaged, empty or no PDF. */
export async function openPdf(resources: Resources, file: PickedFile): Promise<OpenPdf | null> {
  const pageCount = await resources.pdfRenderer.pageCount(file.uri).catch(() => 0);
  if (pageCount > 0) return { ...file, pageCount };
  await closePdf(resources, file);
  return null;
}

async function importPage(resources: Resources, request: ImportRequest, pageNumber: number): Promise<void> {
  const { store, pdfRenderer, system } = resources;
  const { pdf, language, destination } = request;
  const sizeInPoints = await pdfRenderer.pageSize(pdf.uri, pageNumber);
  const size = renderSize(sizeInPoints);
  const origin = { source: 'pdf', sourcePdfName: pdf.name, sourcePdfPage: pageNumber, sizeInPoints, language } as const;
  await withNewImage(
    resources,
    async (uri) => {
      await pdfRenderer.renderPage(pdf.uri, pageNumber, { ...size, uri, quality: STORED_IMAGE.quality });
      return size;
    },
    (image) => store.pages.add(destination, { ...image, ...origin, id: system.newId() }),
  );
}

/** Each page is saved as it is rendered, so an import that stops early keeps the pages before. */
export function importPdf(
  resources: Resources,
  request: ImportRequest,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (imported: number) => void },
): Promise<ImportReport> {
  return resources.system.keepAwakeWhile(async () => {
    let imported = 0;
    for (let pageNumber = request.range.from; pageNumber <= request.range.to; pageNumber++) {
      if (signal.aborted) return { imported, stoppedBy: CANCELLED };
      try {
        await importPage(resources, request, pageNumber);
      } catch (error) {
        return {
          imported,
          stoppedBy: signal.aborted ? CANCELLED : explain(error, `Page ${pageNumber} couldn't be imported`),
        };
      }
      onProgress(++imported);
    }
    return { imported, stoppedBy: null };
  });
}
