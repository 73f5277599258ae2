import { PDFContext, PDFStream, typedArrayFor, type PDFObject } from 'pdf-lib/cjs';

export type WriteBytes = (bytes: Uint8Array) => void;

/** The comment's high bytes tell tools that the file is binary. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';

/**
 * Writes pdf-lib's objects out as they are made, and forgets them. pdf-lib's own `save()` holds the whole book in
 * memory twice, and copies each image byte by byte.
 */
export class ObjectFile {
  readonly context = PDFContext.create();
  private readonly offsets: number[] = [];
  private length = 0;

  constructor(private readonly writeBytes: WriteBytes) {
    this.write(HEADER);
  }

  flush(): void {
    for (const [reference, object] of this.context.enumerateIndirectObjects()) {
      const opening = `${reference.objectNumber} 0 obj\n`;
      this.offsets[reference.objectNumber - 1] = this.length;
      if (object instanceof PDFStream) {
        object.updateDict();
        this.write(`${opening}${object.dict}\nstream\n`);
        this.write(object.getContents());
        this.write('\nendstream\nendobj\n');
      } else {
        this.write(`${opening}${object}\nendobj\n`);
      }
      this.context.delete(reference);
    }
  }

  finish(trailer: Record<string, PDFObject>): void {
    this.flush();
    const size = this.offsets.length + 1;
    const entries = this.offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
    const tableOffset = this.length;
    this.write(`xref\n0 ${size}\n0000000000 65535 f \n${entries}`);
    this.write(`trailer\n${this.context.obj({ ...trailer, Size: size })}\nstartxref\n${tableOffset}\n%%EOF\n`);
  }

  private write(piece: string | Uint8Array): void {
    const bytes = typedArrayFor(piece);
    this.writeBytes(bytes);
    this.length += bytes.length;
  }
}
