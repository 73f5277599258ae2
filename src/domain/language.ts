export const LANGUAGE_NAMES = {
  hi: 'Hindi',
  mr: 'Marathi',
  ne: 'Nepali',
  sa: 'Sanskrit',
  other: 'Other',
} as const;

/** Labels pages and exports. One recogniser reads them all. */
export type Language = keyof typeof LANGUAGE_NAMES;

/** A tie goes to the language that reached the count first. */
export function mostCommonLanguage(languages: Language[]): Language {
  const counts = new Map<Language, number>();
  let winner: Language = 'other';
  for (const language of languages) {
    const count = (counts.get(language) ?? 0) + 1;
    counts.set(language, count);
    if (count > (counts.get(winner) ?? 0)) winner = language;
  }
  return winner;
}
