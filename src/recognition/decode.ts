import alphabet from '../../assets/models/alphabet.json';
import { contextAfter, type LetterOdds, surpriseAt } from './letterOdds';
import type { Strip } from './models';
import { kindOf, NEXT_PHASE, type Phase } from './syllables';

export interface Letter {
  text: string;
  frame: number;
  /** The probability that the reader gave it. */
  confidence: number;
}

/** One way to read the frames so far. Its weight sums every alignment that spells the same tokens. */
interface Reading {
  before: Reading | null;
  token: number;
  frame: number;
  confidence: number;
  phase: Phase;
  context: number;
  /** What the letter odds make of its last token. */
  favour: number;
  longer: Map<number, Reading> | null;
}

interface Weights {
  reading: Reading;
  endingInBlank: number;
  endingInToken: number;
}

const BLANK = 0;
const SPACE = alphabet.indexOf(' ');
const TOKEN_KINDS = alphabet.map(kindOf);

const MOST_READINGS = 6;
const LEAST_SHARE_OF_BEST = 0.002;
/** A token that the reader finds less likely than 1 in 400 is never chosen, however well it would spell. */
const HIGHEST_COST = 6;
const ODDS_WEIGHT = 0.4;
/** A token this surprising is neither helped nor hindered, so that short readings have no edge. */
const USUAL_SURPRISE = 3.5;
const MOST_SURPRISE = 10;

/** The likeliest well-formed reading of a strip, by CTC prefix beam search. */
export function decode(strip: Omit<Strip, 'inked'>, odds: LetterOdds): Letter[] {
  const { tokens, costs, choices } = strip;
  const start: Reading = {
    before: null,
    token: BLANK,
    frame: 0,
    confidence: 1,
    phase: 'whole',
    context: SPACE,
    favour: 1,
    longer: null,
  };
  let beam: Weights[] = [{ reading: start, endingInBlank: 1, endingInToken: 0 }];

  for (let first = 0; first < tokens.length; first += choices) {
    if (tokens[first] === BLANK && costs[first + 1] > HIGHEST_COST) {
      beam.forEach(passBlank);
      continue;
    }
    const next: Weights[] = [];
    for (let choice = first; choice < first + choices && costs[choice] <= HIGHEST_COST; choice++) {
      const token = tokens[choice];
      const chance = Math.exp(-costs[choice]);
      beam.forEach(({ reading, endingInBlank, endingInToken }) => {
        if (token === BLANK) return add(next, reading, (endingInBlank + endingInToken) * chance, 0);
        const repeats = token === reading.token;
        if (repeats) add(next, reading, 0, endingInToken * chance);
        const longer = extend(reading, token, odds);
        if (!longer) return;
        add(next, longer, 0, (endingInBlank + (repeats ? 0 : endingInToken)) * chance * longer.favour);
        const seen = repeats && endingInToken > endingInBlank ? reading : longer;
        if (chance > seen.confidence) {
          seen.confidence = chance;
          seen.frame = first / choices;
        }
      });
    }
    if (next.length > 0) beam = strongest(next);
    else beam.forEach(passBlank);
  }
  return lettersOf((beam.find(({ reading }) => reading.phase !== 'onlyI') ?? beam[0]).reading);
}

function passBlank(weights: Weights): void {
  weights.endingInBlank += weights.endingInToken;
  weights.endingInToken = 0;
}

function add(beam: Weights[], reading: Reading, endingInBlank: number, endingInToken: number): void {
  if (endingInBlank + endingInToken === 0) return;
  const known = beam.find((weights) => weights.reading === reading);
  if (known) {
    known.endingInBlank += endingInBlank;
    known.endingInToken += endingInToken;
  } else {
    beam.push({ reading, endingInBlank, endingInToken });
  }
}

/** The reading with one more token, unless that would be ill-formed. */
function extend(before: Reading, token: number, odds: LetterOdds): Reading | null {
  const phase = NEXT_PHASE[before.phase][TOKEN_KINDS[token]];
  if (!phase) return null;
  before.longer ??= new Map();
  let reading = before.longer.get(token);
  if (!reading) {
    const surprise = Math.min(MOST_SURPRISE, surpriseAt(odds, before.context, token));
    const favour = Math.exp(ODDS_WEIGHT * (USUAL_SURPRISE - surprise));
    const context = token === SPACE ? SPACE : contextAfter(before.context, token);
    reading = { before, token, frame: 0, confidence: 0, phase, context, favour, longer: null };
    before.longer.set(token, reading);
  }
  return reading;
}

/** The best few, rescaled so that a long line's weights can't vanish. */
function strongest(beam: Weights[]): Weights[] {
  beam.sort((a, b) => totalOf(b) - totalOf(a));
  const best = totalOf(beam[0]);
  const kept = beam.filter((weights, rank) => rank < MOST_READINGS && totalOf(weights) >= best * LEAST_SHARE_OF_BEST);
  kept.forEach((weights) => {
    weights.endingInBlank /= best;
    weights.endingInToken /= best;
  });
  return kept;
}

function totalOf({ endingInBlank, endingInToken }: Weights): number {
  return endingInBlank + endingInToken;
}

function lettersOf(last: Reading): Letter[] {
  const letters: Letter[] = [];
  for (let reading = last; reading.before; reading = reading.before) {
    const { token, frame, confidence, phase } = reading;
    const isCutOff = letters.length === 0 && phase === 'onlyI';
    if (!isCutOff) letters.push({ text: alphabet[token], frame, confidence });
  }
  return letters.reverse();
}
