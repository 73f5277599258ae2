import { sum } from '@/domain/numbers';
import { longSide, type Size } from '@/domain/size';

import { boxAround, lengthInBodies, type Line, pointAlong } from './geometry';
import type { LineMap, Page } from './models';
import { isText, legibilityOf, readLine } from './readLine';
import { traceLines } from './traceLines';

/** The page as the finder sees it at one zoom. */
export interface Look {
  zoom: number;
  lines: Line[];
  votes: number[];
}

// Sides and bodies are in pixels of the finder's view.
const FIRST_SIDE = 1088;
const DISTANT_SIDE = 256;
const LONGEST_SIDE = 4096;
const BODY = { least: 8, ideal: 14, most: 24, giant: 44 };

/** Bounds the finder's memory: a larger view is shown to it in bands. */
const MOST_PIXELS_AT_ONCE = 1_200_000;
const BAND_OVERLAP = 64;

export function firstLook(page: Page): Promise<Look> {
  return look(page, Math.min(1, FIRST_SIDE / longSide(page)));
}

/** Looks again, closer or from further off, until both the page's smallest print and its largest are in focus. */
export async function findLines(page: Page, first: Look): Promise<Line[]> {
  const distant = await look(page, Math.min(first.zoom / 3, DISTANT_SIDE / longSide(page)));
  const lines = await withGiants(page, first, distant.lines);
  if (lines.length === 0) return [];

  const body = smallBodyOf(lines);
  if (body * first.zoom >= BODY.least && body * first.zoom <= BODY.most) return lines;
  return withGiants(page, await look(page, Math.min(BODY.ideal / body, LONGEST_SIDE / longSide(page))), lines);
}

/** The body that a tenth of the letters are smaller than. */
function smallBodyOf(lines: Line[]): number {
  let remaining = sum(lines.map(lengthInBodies)) / 10;
  const bySize = [...lines].sort((a, b) => a.body - b.body);
  return (bySize.find((line) => (remaining -= lengthInBodies(line)) <= 0) ?? bySize[0]).body;
}

/** Print too large for a close look falls to pieces in it. It is taken from a more distant look if it reads better. */
async function withGiants(page: Page, close: Look, distantLines: Line[]): Promise<Line[]> {
  let lines = close.lines;
  for (const giant of distantLines.filter(({ body }) => body * close.zoom > BODY.giant)) {
    const pieces = lines.filter((line) => liesOn(giant, line));
    const whole = await readLine(page, giant);
    if (isText(whole) && whole.letters >= (await legibilityOf(page, pieces))) {
      lines = [giant, ...lines.filter((line) => !pieces.includes(line))];
    }
  }
  return lines;
}

function liesOn(giant: Line, line: Line): boolean {
  const { x, y } = pointAlong(line, 0.5);
  const { left, right } = boxAround(giant.centre);
  return x > left && x < right && Math.abs(y - pointAlong(giant, (x - left) / (right - left)).y) < 0.8 * giant.body;
}

async function look(page: Page, zoom: number): Promise<Look> {
  const inView = (side: number): number => Math.max(1, Math.round((side * zoom) / 32)) * 32;
  const map = await mapInBands(page, { width: inView(page.width), height: inView(page.height) });
  return { zoom, lines: traceLines(map, page), votes: map.votes };
}

async function mapInBands(page: Page, view: Size): Promise<LineMap> {
  const width = view.width / 2;
  const height = view.height / 2;
  const cells = width * height;
  const map = { width, height, core: new Uint8Array(cells), bodies: new Uint8Array(cells), votes: [0, 0, 0, 0] };
  const bandHeight = Math.floor(MOST_PIXELS_AT_ONCE / view.width / 32) * 32;
  const scale = page.height / view.height;

  for (let start = 0; start < view.height; start += bandHeight) {
    const top = Math.max(0, start - BAND_OVERLAP);
    const bottom = Math.min(view.height, start + bandHeight + BAND_OVERLAP);
    const part = { left: 0, top: top * scale, right: page.width, bottom: bottom * scale };
    const band = await page.mapLines(part, { width: view.width, height: bottom - top });
    const overlap = ((start - top) / 2) * width;
    map.core.set(band.core.subarray(overlap), (start / 2) * width);
    map.bodies.set(band.bodies.subarray(overlap), (start / 2) * width);
    map.votes = map.votes.map((votes, turns) => votes + band.votes[turns]);
  }
  return map;
}
