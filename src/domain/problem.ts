/** A failure whose message is written for the user. Any other error's message stays off the screen. */
export class Problem extends Error {}

export const STORAGE_FULL = 'Storage full';

/** How Android, iOS and SQLite each say it. None of them gives a code that reaches JavaScript. */
const OUT_OF_SPACE = /ENOSPC|no space left|out of space|enough space|disk is full/i;

export function explain(error: unknown, fallback: string): string {
  if (error instanceof Problem) return error.message;
  return OUT_OF_SPACE.test(String(error)) ? STORAGE_FULL : fallback;
}
