import { type Line, type Point, type Size } from './geometry';
import { sum } from './numbers';
import type { LineMap } from './models';

/** Core cells side by side in one row of the map. */
interface Run {
  row: number;
  left: number;
  right: number;
  /** Shared by all the runs that touch one another. */
  region: Run[];
}

const BODIES_BETWEEN_POINTS = 1.5;
const SMOOTHING_REACH = 2;
const BODY_SAMPLING_STEP = 4;

/** Turns each connected region of the map's core into a line on the page. */
export function traceLines(map: LineMap, page: Size): Line[] {
  const scale = { x: page.width / map.width, y: page.height / map.height };
  return regionsOf(map).flatMap((region) => {
    const body = bodyOf(region, map);
    const area = sum(region.map(({ left, right }) => right - left));
    if (area < Math.max(3, 0.12 * body * body)) return [];
    const centre = centreOf(region, body).map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y }));
    return [{ centre, body: body * scale.y }];
  });
}

function regionsOf({ core, width, height }: LineMap): Run[][] {
  const regions = new Set<Run[]>();
  let above: Run[] = [];
  for (let row = 0; row < height; row++) {
    const runs = runsOf(core.subarray(row * width, (row + 1) * width), row);
    for (const run of runs) {
      regions.add(run.region);
      for (const other of above) {
        if (other.left < run.right && run.left < other.right && other.region !== run.region) {
          regions.delete(join(run.region, other.region));
        }
      }
    }
    above = runs;
  }
  return [...regions];
}

function runsOf(cells: Uint8Array, row: number): Run[] {
  const runs: Run[] = [];
  // indexOf is native code, and so much faster than a loop without a JIT.
  for (let left = cells.indexOf(1); left >= 0;) {
    const gap = cells.indexOf(0, left);
    const run: Run = { row, left, right: gap < 0 ? cells.length : gap, region: [] };
    run.region.push(run);
    runs.push(run);
    left = cells.indexOf(1, run.right);
  }
  return runs;
}

/** Moves the smaller region's runs into the larger, and returns the one that is no longer needed. */
function join(smaller: Run[], larger: Run[]): Run[] {
  if (smaller.length > larger.length) return join(larger, smaller);
  for (const run of smaller) {
    run.region = larger;
    larger.push(run);
  }
  return smaller;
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

/** Cuts the region into slices and follows their centres of mass, smoothed with their neighbours'. */
function centreOf(region: Run[], body: number): Point[] {
  const start = region.reduce((least, { left }) => Math.min(least, left), Infinity);
  const end = region.reduce((most, { right }) => Math.max(most, right), 0);
  const count = Math.max(1, Math.round((end - start) / body / BODIES_BETWEEN_POINTS));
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

  return Array.from({ length: count + 1 }, (_, edge) => {
    // As many slices on each side, or a tilted line would bend at its ends.
    const reach = Math.max(1, Math.min(SMOOTHING_REACH, edge, count - edge));
    const near = (values: number[]): number => sum(values.slice(Math.max(0, edge - reach), edge + reach));
    return { x: start + edge * step, y: near(moments) / near(areas) };
  });
}
