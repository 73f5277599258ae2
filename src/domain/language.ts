export const LANGUAGE_NAMES = {
  hi: 'Hindi',
  mr: 'Marathi',
  ne: 'Nepali',
  sa: 'Sanskrit',
  other: 'Other',
} as const;

/** Labels pages and exports. One recogniser reads them all. */
export type Language = keyof typeof LANGUAGE_NAMES;
