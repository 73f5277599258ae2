import type { Language } from './language';

export type PageSize = 'original' | 'a4';

/** Pages are stored at the high quality, so exporting at it copies their bytes. */
export const JPEG_QUALITIES = { low: 0.6, medium: 0.85, high: 0.92 } as const;

export interface Settings {
  defaultLanguage: Language;
  pageSize: PageSize;
  jpegQuality: keyof typeof JPEG_QUALITIES;
}
