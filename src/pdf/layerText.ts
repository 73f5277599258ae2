/**
 * Each line's words as the layer holds them. Readers disagree about joiners, repeated marks and marks with no
 * letter, so those go. The font has no codes above U+FFFF.
 */
export function layerLines(text: string): string[][] {
  const cleaned = text
    .replace(/\p{Cf}|(?!\s)\p{Cc}/gu, '')
    .replace(/[\ud800-\udfff\ufffe-\u{10ffff}]/gu, '\ufffd')
    .normalize('NFC')
    .replace(/(\p{Mn})\1+/gu, '$1')
    .replace(/(^|\s)\p{Mn}+/gu, '$1');
  return cleaned.split('\n').map((line) => line.match(/\S+/g) ?? []);
}

/** How many of a word's characters take up room. */
export function letterCount(word: string): number {
  return Math.max(1, word.replace(/\p{Mn}/gu, '').length);
}
