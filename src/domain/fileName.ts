import { syllableStart } from './syllables';

/** At most 240 bytes of UTF-8, which leaves room for " (99).pdf" within the 255 that file systems allow. */
const LONGEST_STEM = 80;

/** What some file system refuses, and what Android refuses in a file's URI. */
const UNSAFE = /[/\\:*?"<>|[\]{}^`\p{Cc}]/gu;

function stemOf(title: string): string {
  const safe = title.replace(UNSAFE, '-').replace(/^[-. ]+/, '');
  return safe.slice(0, syllableStart(safe, LONGEST_STEM)).replace(/[-. ]+$/, '') || 'Session';
}

/** Phone storage ignores case, and iOS lists names decomposed. */
function comparable(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function freeFileName(title: string, extension: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map(comparable));
  const stem = stemOf(title);
  let name = `${stem}.${extension}`;
  for (let copy = 2; taken.has(comparable(name)); copy++) name = `${stem} (${copy}).${extension}`;
  return name;
}
