const ATTACHES_TO_PREVIOUS = /[\p{M}\u200c\u200d\udc00-\udfff]/u;
const CONSONANT = /[\u0915-\u0939\u0978-\u097f]/;
const ENDS_IN_HALF_CONSONANT = /\u094d\u200d?$/;

/** Whether cutting here would part a vowel sign or a conjunct from its letter. Hermes has no text segmenter. */
function isInsideSyllable(text: string, offset: number): boolean {
  if (offset <= 0 || offset >= text.length) return false;
  const next = text[offset];
  const before = text.slice(Math.max(0, offset - 2), offset);
  return ATTACHES_TO_PREVIOUS.test(next) || (CONSONANT.test(next) && ENDS_IN_HALF_CONSONANT.test(before));
}

export function syllableStart(text: string, offset: number): number {
  let start = offset;
  while (isInsideSyllable(text, start)) start--;
  return start;
}

export function syllableEnd(text: string, offset: number): number {
  let end = offset;
  while (isInsideSyllable(text, end)) end++;
  return end;
}
