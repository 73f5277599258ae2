import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

import type { PdfRenderer } from '@/domain/services';
import type { Size } from '@/domain/size';

const WHITE = 0xffffffff;
const RED_BYTE_FIRST = 0x10;

export type Pdfium = WrappedPdfiumModule & { pdfium: { HEAPU8: Uint8Array } };

interface Platform {
  pdfium: Promise<Pdfium>;
  read(uri: string): Promise<Uint8Array>;
  writeJpeg(rgba: Uint8Array, target: Size & { uri: string; quality: number }): Promise<void>;
}

export function withDocument<Result>(api: Pdfium, bytes: Uint8Array, work: (document: number) => Result): Result {
  const { malloc, free } = api.pdfium.wasmExports;
  const address = malloc(bytes.length);
  api.pdfium.HEAPU8.set(bytes, address);
  const document = api.FPDF_LoadMemDocument(address, bytes.length, '');
  try {
    if (!document) throw new Error(`PDFium cannot open the file: error ${api.FPDF_GetLastError()}`);
    return work(document);
  } finally {
    api.FPDF_CloseDocument(document);
    free(address);
  }
}

export function withPage<Result>(
  api: Pdfium,
  bytes: Uint8Array,
  pageNumber: number,
  work: (page: number) => Result,
): Result {
  return withDocument(api, bytes, (document) => {
    const page = api.FPDF_LoadPage(document, pageNumber - 1);
    if (!page) throw new Error(`PDFium cannot open page ${pageNumber}`);
    try {
      return work(page);
    } finally {
      api.FPDF_ClosePage(page);
    }
  });
}

function rasterise(api: Pdfium, page: number, { width, height }: Size): Uint8Array {
  const bitmap = api.FPDFBitmap_Create(width, height, 1);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RED_BYTE_FIRST);
  const start = api.FPDFBitmap_GetBuffer(bitmap);
  const rgba = api.pdfium.HEAPU8.slice(start, start + 4 * width * height);
  api.FPDFBitmap_Destroy(bitmap);
  return rgba;
}

/** Stands in for our native renderer with PDFium, which is also the engine inside Android's. */
export function createPdfiumRenderer({ pdfium, read, writeJpeg }: Platform): PdfRenderer {
  return {
    async pageCount(pdfUri) {
      const api = await pdfium;
      return withDocument(api, await read(pdfUri), api.FPDF_GetPageCount);
    },

    async pageSize(pdfUri, pageNumber) {
      const api = await pdfium;
      return withPage(api, await read(pdfUri), pageNumber, (page) => ({
        width: api.FPDF_GetPageWidthF(page),
        height: api.FPDF_GetPageHeightF(page),
      }));
    },

    async renderPage(pdfUri, pageNumber, target) {
      const api = await pdfium;
      const rgba = withPage(api, await read(pdfUri), pageNumber, (page) => rasterise(api, page, target));
      await writeJpeg(rgba, target);
    },
  };
}
