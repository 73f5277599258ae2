/** How likely each token is after the three before it. `training/letter_odds.py` makes the tables. */
export interface LetterOdds {
  /** Runs of one to four tokens, a byte each, in rising order. */
  grams: Uint32Array;
  /** For each run, the cost of its last token after the others. */
  costs: Uint8Array;
  /** For each run, the cost of going on with a token that is not listed after it. */
  backOffCosts: Uint8Array;
}

const STEPS_PER_NAT = 12;
const CONTEXT_LIMIT = 256 ** 3;

/** A context is the last three tokens, packed as in `grams`. */
export function contextAfter(context: number, token: number): number {
  return (context * 256 + token) % CONTEXT_LIMIT;
}

/** The negative log probability of `token` after `context`. */
export function surpriseAt({ grams, costs, backOffCosts }: LetterOdds, context: number, token: number): number {
  let steps = 0;
  for (let limit = CONTEXT_LIMIT; limit >= 1; limit /= 256) {
    const shortened = context % limit;
    if (limit > 1 && shortened * 256 < limit) continue;
    const gram = indexIn(grams, shortened * 256 + token);
    if (gram >= 0) return (steps + costs[gram]) / STEPS_PER_NAT;
    steps += backOffCosts[indexIn(grams, shortened)] ?? 0;
  }
  return Infinity;
}

function indexIn(sorted: Uint32Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value ? low : -1;
}
