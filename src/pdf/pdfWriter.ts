import { JpegEmbedder, PDFHexString, PDFString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import type { TextBlock } from '@/domain/recognition';
import type { PageSize } from '@/domain/settings';
import type { Size } from '@/domain/size';

import { PRODUCER, registerCatalog, type Description } from './catalog';
import { correctedBlocks } from './corrections';
import { registerInvisibleFont } from './invisibleFont';
import { ObjectFile, type WriteBytes } from './objectFile';
import { FONT_RESOURCE, IMAGE_RESOURCE, imageOperators, textOperators } from './pageContent';
import { layOutPage } from './pageLayout';
import { placeWords } from './placement';

export interface PdfOptions extends Description {
  /** A UUID. */
  id: string;
  pageSize: PageSize;
}

export interface PdfPage {
  /** An upright RGB JPEG, or null to leave the page blank. */
  jpeg: Uint8Array | null;
  size: Size;
  sizeInPoints: Size | null;
  /** Where recognition found the words. */
  blocks: TextBlock[];
  /** What the page says now, after any corrections. */
  text: string;
}

export interface PdfWriter {
  addPage(page: PdfPage): Promise<void>;
  finish(): void;
}

async function registerJpeg(context: PDFContext, jpeg: Uint8Array): Promise<PDFRef> {
  // pdf-lib reads from the start of the underlying buffer, whatever part of it the array views.
  const embedder = await JpegEmbedder.for(jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg));
  return embedder.embedIntoContext(context);
}

/** Starts a searchable PDF that is written a page at a time, so that a book takes no more memory than a page. */
export function startPdf(write: WriteBytes, options: PdfOptions): PdfWriter {
  const file = new ObjectFile(write);
  const { context } = file;
  const pageTree = context.nextRef();
  const font = registerInvisibleFont(context);
  const pages: PDFRef[] = [];

  return {
    async addPage({ jpeg, size, sizeInPoints, blocks, text }) {
      const { paper, image } = layOutPage(size, sizeInPoints, options.pageSize);
      const words = placeWords(correctedBlocks(blocks, text), image);
      const content = (jpeg ? imageOperators(image) : '') + textOperators(words);
      const page = context.obj({
        Type: 'Page',
        Parent: pageTree,
        MediaBox: [0, 0, paper.width, paper.height],
        Resources: {
          Font: { [FONT_RESOURCE]: font },
          XObject: jpeg ? { [IMAGE_RESOURCE]: await registerJpeg(context, jpeg) } : {},
        },
        Contents: context.register(context.stream(new TextEncoder().encode(content))),
      });
      pages.push(context.register(page));
      file.flush();
    },

    finish() {
      context.assign(pageTree, context.obj({ Type: 'Pages', Kids: pages, Count: pages.length }));
      const id = PDFHexString.of(options.id.replaceAll('-', ''));
      const info = context.obj({
        Title: PDFHexString.fromText(options.title),
        Producer: PDFString.of(PRODUCER),
        CreationDate: PDFString.fromDate(options.createdAt),
      });
      file.finish({
        Root: registerCatalog(context, pageTree, options),
        Info: context.register(info),
        ID: context.obj([id, id]),
      });
    },
  };
}
