import type { Piece } from './pieces';

/** Consecutive rows, from `first` up to but not including `end`. */
export interface Stretch {
  first: number;
  end: number;
}

/** White space that has run straight down since the row `first`. */
interface Channel {
  left: number;
  right: number;
  first: number;
}

/** Every stretch of rows that a gutter runs down, with text on both sides of it. The tallest comes first. */
export function stretchesWithGutters(rows: Piece[][]): Stretch[] {
  const stretches = new Map<string, Stretch>();
  let channels: Channel[] = [];

  for (let end = 0; end <= rows.length; end++) {
    const gaps = end < rows.length ? gapsIn(rows[end], end) : [];
    const open: Channel[] = [];
    for (const channel of channels) {
      const narrowed = gaps
        .map((gap) => ({
          first: channel.first,
          left: Math.max(channel.left, gap.left),
          right: Math.min(channel.right, gap.right),
        }))
        .filter(({ left, right }) => left < right);
      open.push(...narrowed);
      if (isGutter(channel) && narrowed.length === 0)
        stretches.set(`${channel.first} ${end}`, { first: channel.first, end });
    }
    channels = oldestOfEach([...open, ...gaps]);
  }
  return [...stretches.values()]
    .filter(({ first, end }) => end - first > 1)
    .sort((a, b) => b.end - b.first - (a.end - a.first));
}

function gapsIn(row: Piece[], first: number): Channel[] {
  const lefts = [-Infinity, ...row.map(({ right }) => right)];
  return lefts.map((left, index) => ({ left, right: row[index]?.left ?? Infinity, first }));
}

/** As opposed to a margin, which is open on one side. */
function isGutter({ left, right }: Channel): boolean {
  return Number.isFinite(right - left);
}

function oldestOfEach(channels: Channel[]): Channel[] {
  return channels.filter(
    (channel) => channels.find(({ left, right }) => left === channel.left && right === channel.right) === channel,
  );
}
