import { IMAGE_MISSING, isWaiting, type PageSummary } from './page';
import { countOf, nameAll } from './wording';

/** Why these pages cannot be exported yet, if they cannot. */
export function exportObstacle(pages: PageSummary[]): string | null {
  if (pages.length === 0) return 'This session has no pages to export.';
  const waiting = pages.filter(isWaiting).length;
  return waiting > 0 ? `${countOf(waiting, 'page')} still to be read. You can export when reading finishes.` : null;
}

/** A failed page's text is not trusted, unless the user wrote or corrected it. */
export function isImageOnly({ ocrStatus, hasText, edited }: PageSummary): boolean {
  return !hasText || (ocrStatus === 'failed' && !edited);
}

/** What will be missing from the PDF. */
export function pdfShortfalls(pages: PageSummary[]): string[] {
  const lost: number[] = [];
  const imageOnly: number[] = [];
  for (const page of pages) {
    if (page.ocrError === IMAGE_MISSING) lost.push(page.position + 1);
    else if (isImageOnly(page)) imageOnly.push(page.position + 1);
  }
  const shortfalls: string[] = [];
  if (imageOnly.length > 0)
    shortfalls.push(`${nameAll('Page', imageOnly)} will be image only, with no text to search.`);
  if (lost.length > 0)
    shortfalls.push(`${nameAll('Page', lost)}: image missing. The PDF gets a blank page there, with any text it had.`);
  return shortfalls;
}
