import type { PdfRenderer } from '@/domain/services';

import { NativePdfRenderer } from '../../modules/panna-native';
import { fileToWrite } from './files';

export const pdfRenderer: PdfRenderer = {
  pageCount: (pdfUri) => NativePdfRenderer.pageCount(pdfUri),
  pageSize: (pdfUri, pageNumber) => NativePdfRenderer.pageSize(pdfUri, pageNumber),
  renderPage: async (pdfUri, pageNumber, target) =>
    NativePdfRenderer.renderPage(pdfUri, pageNumber, { ...target, uri: fileToWrite(target.uri).uri }),
};
