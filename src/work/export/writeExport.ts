import { isImageOnly } from '@/domain/exportRules';
import { mostCommonLanguage } from '@/domain/language';
import type { Page, PageSummary } from '@/domain/page';
import { explain, Problem } from '@/domain/problem';
import type { ExportFormat, FileWriter } from '@/domain/services';
import { JPEG_QUALITIES } from '@/domain/settings';
import { startPdf } from '@/pdf/pdfWriter';

import type { Resources } from '../resources';

export interface ExportRequest {
  title: string;
  pages: PageSummary[];
  format: ExportFormat;
  uri: string;
  /** Where each image waits while it is re-encoded at a lower quality. */
  scratchUri: string;
  /** Throwing from here stops the export. */
  onProgress(share: number): void;
}

interface PageWriter {
  addPage(page: Page): Promise<void>;
  finish?(): void;
}

function startTextExport(file: FileWriter): PageWriter {
  return {
    async addPage({ position, text }) {
      file.write(new TextEncoder().encode(`--- Page ${position + 1} ---\n${text}\n\n`));
    },
  };
}

async function startPdfExport(resources: Resources, request: ExportRequest, file: FileWriter): Promise<PageWriter> {
  const { store, files, images, system } = resources;
  const { title, pages, scratchUri } = request;
  const { pageSize, jpegQuality } = await store.settings.get();
  const language = mostCommonLanguage(pages.map((page) => page.language));
  const pdf = startPdf(file.write, { title, language, pageSize, id: system.newId(), createdAt: new Date() });

  async function jpegAtChosenQuality(imageUri: string): Promise<Uint8Array> {
    if (jpegQuality === 'high') return files.read(imageUri);
    await images.writeJpeg(imageUri, scratchUri, { quality: JPEG_QUALITIES[jpegQuality] });
    const jpeg = await files.read(scratchUri);
    await files.remove(scratchUri);
    return jpeg;
  }

  return {
    async addPage(page) {
      const imageUri = files.documentUri(page.imagePath);
      const jpeg = (await files.exists(imageUri)) ? await jpegAtChosenQuality(imageUri) : null;
      await pdf.addPage({
        jpeg,
        size: page,
        sizeInPoints: page.sizeInPoints,
        blocks: await store.pages.blocks(page.id),
        text: jpeg && isImageOnly(page) ? '' : page.text,
      });
    },
    finish: pdf.finish,
  };
}

/** Loads and writes one page at a time. */
export async function writeExport(resources: Resources, request: ExportRequest): Promise<void> {
  const { store, files } = resources;
  const file = await files.create(request.uri);
  try {
    const writer = request.format === 'pdf' ? await startPdfExport(resources, request, file) : startTextExport(file);
    for (const [index, { id }] of request.pages.entries()) {
      const page = await store.pages.get(id);
      if (!page) throw new Problem('The session changed during the export');
      try {
        await writer.addPage(page);
      } catch (error) {
        throw new Problem(explain(error, `Page ${index + 1} couldn't be exported`), { cause: error });
      }
      request.onProgress((index + 1) / request.pages.length);
    }
    writer.finish?.();
  } finally {
    await file.close();
  }
}
