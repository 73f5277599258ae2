/** Core cells side by side in one row of the map. */
export interface Run {
  row: number;
  left: number;
  right: number;
  /** Shared by all the runs that touch one another. */
  region: Run[];
}

/** The connected regions of cells that are 1. `firstRow` numbers the top row of `core`. */
export function regionsOf(core: Uint8Array, width: number, firstRow = 0): Run[][] {
  const regions = new Set<Run[]>();
  let above: Run[] = [];
  for (let row = 0; row * width < core.length; row++) {
    const runs = runsOf(core.subarray(row * width, (row + 1) * width), firstRow + row);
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

/** What is left of a region once each upright strand of it that is taller than `tallest` has been rubbed out. */
export function withoutBridges(region: Run[], width: number, tallest: number): Run[][] {
  const top = region.reduce((least, { row }) => Math.min(least, row), Infinity);
  const height = region.reduce((most, { row }) => Math.max(most, row), 0) - top + 1;
  const core = new Uint8Array(width * height);
  for (const { row, left, right } of region) core.fill(1, (row - top) * width + left, (row - top) * width + right);

  for (let start = core.indexOf(1); start >= 0; start = core.indexOf(1, start + 1)) {
    if (start >= width && core[start - width]) continue;
    let end = start;
    while (core[end]) end += width;
    if (end - start > tallest * width) {
      for (let cell = start; cell < end; cell += width) core[cell] = 0;
    }
  }
  return regionsOf(core, width, top);
}
