/** A failure whose message is written for the user. Any other error's message stays off the screen. */
export class Problem extends Error {}

export const STORAGE_FULL = 'Storage full';

/** How Android, iOS and SQLite each say it. None of them gives a code that reaches JavaScript. */
export function isOutOfSpace(error: unknown): boolean {
  return /ENOSPC|no space left|out of space|enough space|disk is full/i.test(String(error));
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function explain<Fallback>(error: unknown, fallback: Fallback): string | Fallback {
  if (error instanceof Problem) return error.message;
  return isOutOfSpace(error) ? STORAGE_FULL : fallback;
}
