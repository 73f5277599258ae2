const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const dateFormat = new Intl.DateTimeFormat('en-GB', DATE);
const timeFormat = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

export function formatDate(date: Date | number): string {
  return dateFormat.format(date);
}

export function formatDateAndTime(date: Date): string {
  return `${formatDate(date)}, ${timeFormat.format(date)}`;
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(2)} GB`;
  if (bytes >= 1e6) return `${(bytes / 1e6).toFixed(1)} MB`;
  return `${Math.round(bytes / 1e3)} KB`;
}

function inNumber(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 page", "3 pages". */
export function countOf(count: number, noun: string): string {
  return `${count} ${inNumber(noun, count)}`;
}

/** "Page 4", "Pages 1–3, 7". The numbers must be in rising order. */
export function nameAll(noun: string, numbers: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.last === number - 1) run.last = number;
    else runs.push({ first: number, last: number });
  }
  const list = runs.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`)).join(', ');
  return `${inNumber(noun, numbers.length)} ${list}`;
}
