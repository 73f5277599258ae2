import { diffArrays } from 'diff';

/** Past this many changes, finding the smallest edit takes seconds on a phone. */
const LONGEST_EDIT = 600;

/** A stretch of the old sequence, and the stretch of the new one that stands in its place. */
interface Run<Item> {
  before: Item[];
  after: Item[];
}

function runsOf<Item>(before: Item[], after: Item[], keyOf: (item: Item) => string): Run<Item>[] {
  const changes = diffArrays(before.map(keyOf), after.map(keyOf), { maxEditLength: LONGEST_EDIT });
  if (!changes) return [{ before, after }];
  const rest = { before: [...before], after: [...after] };
  const runs: Run<Item>[] = [];
  let edit: Run<Item> = { before: [], after: [] };
  for (const { added, removed, count } of changes) {
    if (added) edit.after.push(...rest.after.splice(0, count));
    else if (removed) edit.before.push(...rest.before.splice(0, count));
    else {
      runs.push(edit, { before: rest.before.splice(0, count), after: rest.after.splice(0, count) });
      edit = { before: [], after: [] };
    }
  }
  return [...runs, edit];
}

function likeness(first: string, second: string): number {
  const shared = [...first].filter((character) => second.includes(character));
  return shared.length / Math.max(first.length, second.length);
}

/** Words were both deleted and corrected here. Returns how many of those that are left came before the deletion. */
function countBeforeDeletion({ before, after }: Run<string>): number {
  const deleted = before.length - after.length;
  let best = { count: 0, gain: 0 };
  let gain = 0;
  after.forEach((word, index) => {
    gain += likeness(word, before[index]) - likeness(word, before[index + deleted]);
    if (gain >= best.gain) best = { count: index + 1, gain };
  });
  return best.count;
}

function placesWithin(run: Run<string>): number[] {
  const { before, after } = run;
  if (before.length <= after.length) return after.map((_, index) => Math.floor((index * before.length) / after.length));
  const leading = countBeforeDeletion(run);
  return after.map((_, index) => (index < leading ? index : index + before.length - after.length));
}

/** Takes the words of each line, as recognised and as edited. Gives each edited word the index of a recognised one. */
export function alignWords(recognised: string[][], edited: string[][]): number[] {
  // Whole lines first, so that deleting or pasting a long passage counts as a short edit.
  const runs = runsOf(recognised, edited, (line) => line.join(' ')).flatMap(({ before, after }) =>
    runsOf(before.flat(), after.flat(), (word) => word),
  );
  const lineOfWord = edited.flatMap((line, number) => line.map(() => number));
  const recognisedCount = recognised.flat().length;
  const places: number[] = [];
  let start = 0;
  for (const run of runs) {
    const previousLine = lineOfWord[places.length - 1];
    for (const place of placesWithin(run)) {
      // An inserted word replaces none. It joins the previous word, or the next if it is on a later line.
      const followsOn = lineOfWord[places.length] === previousLine || start === recognisedCount;
      places.push(run.before.length === 0 && followsOn ? start - 1 : start + place);
    }
    start += run.before.length;
  }
  return places;
}
