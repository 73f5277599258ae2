import { buffer } from 'node:stream/consumers';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const document = await getDocument({ data, stopAtErrors: true }).promise;
const { info, metadata } = await document.getMetadata();

const pages = [];
for (let number = 1; number <= document.numPages; number++) {
  const page = await document.getPage(number);
  const { items } = await page.getTextContent({ disableNormalization: true });
  const [, , width, height] = page.view.map(Math.round);
  pages.push({ width, height, text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('') });
}

console.log(
  JSON.stringify({ title: info.Title, language: info.Language, metadata: Object.fromEntries(metadata), pages }),
);
