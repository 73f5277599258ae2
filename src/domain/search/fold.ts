import { withLatinDigits } from '../digits';

/**
 * The form in which text and queries are compared: case, Unicode form, joiners, nukta, the script of digits and
 * line breaks make no difference. Other marks stay, or काम would match कम.
 *
 * Each page's folded text is stored, so a change here needs a migration that folds it again.
 */
export function fold(text: string): string {
  return withLatinDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Cf}\u093c]/gu, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ');
}

export function foldQuery(query: string): string {
  return fold(query).trim();
}
