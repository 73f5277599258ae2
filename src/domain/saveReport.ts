import { countOf, nameAll } from './wording';

/** How saving a scan ended. */
export interface SaveReport {
  total: number;
  saved: number;
  /** The places in the scan, from 1, of captures that held no image. */
  unreadable: number[];
  /** The places of captures that failed some other way. They stay pending, to be tried again. */
  failed: number[];
  /** Why the rest were not tried. */
  stoppedBy: string | null;
}

export function describeSave({ total, saved, unreadable, failed, stoppedBy }: SaveReport): string {
  const sentences = [
    saved === total ? `Saved ${countOf(total, 'page')}.` : `Saved ${saved} of ${countOf(total, 'page')}.`,
  ];
  if (unreadable.length > 0)
    sentences.push(`${nameAll('Capture', unreadable)} came out damaged and must be scanned again.`);
  if (failed.length > 0) sentences.push(`${nameAll('Capture', failed)} couldn't be saved.`);
  return (stoppedBy ? [`${stoppedBy}.`, ...sentences] : sentences).join(' ');
}
