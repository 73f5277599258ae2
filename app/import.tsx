export { PdfImportScreen as default } from '@/features/pdf-import/PdfImportScreen';
