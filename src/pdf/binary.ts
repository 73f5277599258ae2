/** Big-endian fields, as fonts and colour profiles store them. */

export function shorts(...values: number[]): number[] {
  return values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);
}

export function longs(...values: number[]): number[] {
  return values.flatMap((value) => shorts(value >> 16, value));
}

export function letters(text: string): number[] {
  return [...text].map((letter) => letter.charCodeAt(0));
}

export function zeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

export interface Table {
  tag: string;
  offset: number;
  bytes: number[];
}

/** Lays tagged tables end to end from `start`, each on a four-byte boundary. */
export function layOutTables(contents: Record<string, number[]>, start: number): { tables: Table[]; body: number[] } {
  const tables: Table[] = [];
  const body: number[] = [];
  for (const [tag, bytes] of Object.entries(contents)) {
    tables.push({ tag, offset: start + body.length, bytes });
    body.push(...bytes, ...zeros((4 - (bytes.length % 4)) % 4));
  }
  return { tables, body };
}
