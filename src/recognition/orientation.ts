import { sum } from '@/domain/numbers';
import type { QuarterTurns } from '@/domain/recognition';

import { findLines, firstLook } from './findLines';
import type { Line } from './geometry';
import type { Page } from './models';
import { legibilityOf } from './readLine';

export interface TracedPage {
  page: Page;
  lines: Line[];
}

const SURE_SHARE_OF_VOTES = 0.8;
const SURE_LETTERS = 10;
/** Most pages arrive upright, so another turn has to read clearly better. */
const UPRIGHT_EDGE = { factor: 1.5, letters: 4 };

export async function traceAsItLies(page: Page): Promise<TracedPage> {
  return { page, lines: await findLines(page, await firstLook(page)) };
}

/** Most pages look upright to the finder and read well. Of the others, the reader tries a few lines each way up. */
export async function traceUpright(turned: (turns: QuarterTurns) => Page): Promise<TracedPage> {
  const page = turned(0);
  const look = await firstLook(page);
  const level = { page, lines: await findLines(page, look) };
  const looksUpright = look.votes[0] > SURE_SHARE_OF_VOTES * sum(look.votes);
  if (looksUpright && (await legibilityOf(page, level.lines, 1)) >= SURE_LETTERS) return level;

  const sideways = await traceAsItLies(turned(1));
  let best = level;
  let bestScore = (await legibilityOf(page, level.lines)) * UPRIGHT_EDGE.factor + UPRIGHT_EDGE.letters;
  for (const candidate of [sideways, halfTurned(level.lines, turned(2)), halfTurned(sideways.lines, turned(3))]) {
    const score = await legibilityOf(candidate.page, candidate.lines);
    if (score > bestScore) {
      best = candidate;
      bestScore = score;
    }
  }
  // Lines traced upside down are good enough to try, but the finder is more exact the right way up.
  return best.page.quarterTurns < 2 ? best : traceAsItLies(best.page);
}

function halfTurned(lines: Line[], page: Page): TracedPage {
  const turn = ({ centre, body }: Line): Line => ({
    centre: centre.map(({ x, y }) => ({ x: page.width - x, y: page.height - y })).reverse(),
    body,
  });
  return { page, lines: lines.map(turn) };
}
