const DEVANAGARI_ZERO = '०'.charCodeAt(0);

export function withLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}
