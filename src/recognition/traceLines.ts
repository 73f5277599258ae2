import { sum } from '@/domain/numbers';
import type { Size } from '@/domain/size';

import type { Line, Point } from './geometry';
import type { LineMap } from './models';
import { regionsOf, type Run, withoutBridges } from './regions';

/** A region cut into upright slices, each about a letter wide. All in cells of the map. */
interface Slices {
  body: number;
  start: number;
  step: number;
  areas: number[];
  /** Each slice's area times the height of its centre of mass. */
  moments: number[];
}

// In bodies. One line's core is 0.7 thick.
const SLICE_WIDTH = 1.5;
const THICKEST_CORE = 1.15;

// In cells.
const SMALLEST_TRACEABLE_BODY = 2.5;
const BODY_SAMPLING_STEP = 4;

/** In pixels. Less holds no letters, and would be blown up into an enormous strip. */
const SMALLEST_BODY_ON_PAGE = 3;
/** How many slices each way a point of the centre is averaged over. */
const SMOOTHING_REACH = 2;

/** Turns each connected region of the map's core into a line on the page. */
export function traceLines(map: LineMap, page: Size): Line[] {
  const scale = { x: page.width / map.width, y: page.height / map.height };
  return regionsOf(map.core, map.width)
    .flatMap((region) => linesIn(region, map))
    .filter(({ areas, body }) => sum(areas) >= Math.max(3, 0.12 * body * body))
    .map((slices) => ({
      centre: centreOf(slices).map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y })),
      body: slices.body * scale.y,
    }))
    .filter(({ body }) => body >= SMALLEST_BODY_ON_PAGE);
}

/** A region is one line, unless something tall, such as a large initial or a brace, has joined several. */
function linesIn(region: Run[], map: LineMap): Slices[] {
  const whole = slicesOf(region, map);
  const thickest = THICKEST_CORE * whole.body;
  const thickSlices = whole.areas.filter((area) => area > thickest * whole.step);
  if (thickSlices.length < 3 || whole.body < SMALLEST_TRACEABLE_BODY) return [whole];
  return withoutBridges(region, map.width, thickest).map((part) => slicesOf(part, map));
}

function slicesOf(region: Run[], map: LineMap): Slices {
  const body = bodyOf(region, map);
  const start = region.reduce((least, { left }) => Math.min(least, left), Infinity);
  const end = region.reduce((most, { right }) => Math.max(most, right), 0);
  const count = Math.max(1, Math.round((end - start) / body / SLICE_WIDTH));
  const step = (end - start) / count;

  const areas = new Array<number>(count).fill(0);
  const moments = new Array<number>(count).fill(0);
  for (const { row, left, right } of region) {
    for (let slice = Math.floor((left - start) / step); slice < count && start + slice * step < right; slice++) {
      const area = Math.min(right, start + (slice + 1) * step) - Math.max(left, start + slice * step);
      areas[slice] += area;
      moments[slice] += area * (row + 0.5);
    }
  }
  return { body, start, step, areas, moments };
}

function bodyOf(region: Run[], { bodies, width }: LineMap): number {
  let quarters = 0;
  let samples = 0;
  for (const { row, left, right } of region) {
    for (let column = left; column < right; column += BODY_SAMPLING_STEP, samples++) {
      quarters += bodies[row * width + column];
    }
  }
  return Math.max(1, quarters / samples / 4);
}

function centreOf({ start, step, areas, moments }: Slices): Point[] {
  return Array.from({ length: areas.length + 1 }, (_, edge) => {
    // As many slices on each side, or a tilted line would bend at its ends.
    const reach = Math.max(1, Math.min(SMOOTHING_REACH, edge, areas.length - edge));
    const near = (values: number[]): number => sum(values.slice(Math.max(0, edge - reach), edge + reach));
    return { x: start + edge * step, y: near(moments) / near(areas) };
  });
}
