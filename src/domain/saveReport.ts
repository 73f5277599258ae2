import { countOf } from './wording';

/** How saving a scan ended. */
export interface SaveReport {
  total: number;
  saved: number;
  /** The places in the scan, from 1, of captures that held no image. */
  unreadable: number[];
  /** Why the rest were not tried. */
  stoppedBy: string | null;
}

export function describeSave({ total, saved, unreadable, stoppedBy }: SaveReport): string {
  const sentences = [
    saved === total ? `Saved ${countOf(total, 'page')}.` : `Saved ${saved} of ${countOf(total, 'page')}.`,
  ];
  if (unreadable.length === 1) sentences.push(`Capture ${unreadable[0]} was damaged. Scan that page again.`);
  if (unreadable.length > 1) sentences.push(`Captures ${unreadable.join(', ')} were damaged. Scan those pages again.`);
  return (stoppedBy ? [`${stoppedBy}.`, ...sentences] : sentences).join(' ');
}
