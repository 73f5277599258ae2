import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { init } from '@embedpdf/pdfium';

import { withDocument, withPage } from '../../dev/pdfium';

let loading;

export function loadPdfium() {
  loading ??= init({ wasmBinary: readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')) }).then((api) => {
    api.PDFiumExt_Init();
    return api;
  });
  return loading;
}

function charactersOn(api, pdf, pageNumber) {
  return withPage(api, pdf, pageNumber, (page) => {
    const text = api.FPDFText_LoadPage(page);
    const sides = api.pdfium.wasmExports.malloc(32);
    const characters = Array.from({ length: api.FPDFText_CountChars(text) }, (_, index) => {
      api.FPDFText_GetCharBox(text, index, sides, sides + 8, sides + 16, sides + 24);
      const [left, right, bottom, top] = new Float64Array(api.pdfium.HEAPU8.buffer, sides, 4);
      return { character: String.fromCodePoint(api.FPDFText_GetUnicode(text, index)), left, right, bottom, top };
    });
    api.FPDFText_ClosePage(text);
    return characters;
  });
}

const textOf = (characters) => characters.map(({ character }) => character).join('');
const onOneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** Each page's text as Chrome and Android read it. */
export async function readWithPdfium(pdf) {
  const api = await loadPdfium();
  const pageCount = withDocument(api, pdf, api.FPDF_GetPageCount);
  return Array.from({ length: pageCount }, (_, index) => onOneLine(textOf(charactersOn(api, pdf, index + 1))));
}

/** The rectangle, in points, that PDFium highlights for a word on the first page. */
export async function highlightOf(pdf, word) {
  const characters = charactersOn(await loadPdfium(), pdf, 1);
  const start = textOf(characters).indexOf(word);
  const sides = (side) => characters.slice(start, start + word.length).map((character) => character[side]);
  return {
    left: Math.round(Math.min(...sides('left'))),
    right: Math.round(Math.max(...sides('right'))),
    bottom: Math.round(Math.min(...sides('bottom'))),
    top: Math.round(Math.max(...sides('top'))),
  };
}

/** The document as Firefox reads it. pdf.js is an ES module, which Jest cannot load, so it gets its own process. */
export function openWithPdfJs(pdf) {
  const output = execFileSync(process.execPath, [join(__dirname, 'describeWithPdfJs.mjs')], {
    input: pdf,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

export const readWithPdfJs = async (pdf) => openWithPdfJs(pdf).pages.map((page) => onOneLine(page.text));
