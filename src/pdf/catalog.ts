import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import type { Language } from '@/domain/language';

import { srgbProfile } from './colourProfile';

export const PRODUCER = 'Panna';

export interface Description {
  title: string;
  language: Language;
  createdAt: Date;
}

function escapeXml(text: string): string {
  return text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** PDF/A requires these to agree with the Info dictionary, whose dates have no fractions of a second. */
function metadata({ title, createdAt }: Description): string {
  return `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about=""
  xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/" xmlns:dc="http://purl.org/dc/elements/1.1/"
  xmlns:pdf="http://ns.adobe.com/pdf/1.3/" xmlns:xmp="http://ns.adobe.com/xap/1.0/">
<pdfaid:part>2</pdfaid:part>
<pdfaid:conformance>B</pdfaid:conformance>
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${escapeXml(title)}</rdf:li></rdf:Alt></dc:title>
<pdf:Producer>${PRODUCER}</pdf:Producer>
<xmp:CreateDate>${createdAt.toISOString().replace(/\.\d+/, '')}</xmp:CreateDate>
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`;
}

/** The document's root, with the metadata and colour profile that make it PDF/A-2b. */
export function registerCatalog(context: PDFContext, pageTree: PDFRef, description: Description): PDFRef {
  const xml = new TextEncoder().encode(metadata(description));
  return context.register(
    context.obj({
      Type: 'Catalog',
      Pages: pageTree,
      Lang: PDFString.of(description.language === 'other' ? 'und-Deva' : description.language),
      ViewerPreferences: { DisplayDocTitle: true },
      Metadata: context.register(context.stream(xml, { Type: 'Metadata', Subtype: 'XML' })),
      OutputIntents: [
        {
          Type: 'OutputIntent',
          S: 'GTS_PDFA1',
          OutputConditionIdentifier: PDFString.of('sRGB'),
          DestOutputProfile: context.register(context.stream(srgbProfile(), { N: 3 })),
        },
      ],
    }),
  );
}
