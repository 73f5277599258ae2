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

/** One way to read the frames so far, as its last token and the reading before that. */
interface Reading {
  before: Reading | null;
  token: number;
  frame: number;
  confidence: number;
  phase: Phase;
  context: number;
  /** What the letter odds make of its last token. */
  favour: number;
  /** The readings made from it so far, so that equal readings are one object. */
  longer: Reading[];
}

/** The summed probability of every alignment that spells a reading, by what the last frame held. */
interface Weights {
  reading: Reading;
  endingInBlank: number;
  endingInToken: number;
}

interface Sighting {
  token: number;
  chance: number;
  frame: number;
}

const BLANK = 0;
const SPACE = alphabet.indexOf(' ');
const TOKEN_KINDS = alphabet.map(kindOf);

const MOST_READINGS = 5;
const LEAST_SHARE_OF_BEST = 0.002;
/** A token that the reader finds less likely than 1 in 400 is never chosen, however well it would spell. */
const HIGHEST_COST = 6;
/** How much the letter odds count, beside what the reader saw. */
const ODDS_WEIGHT = 0.4;
/** A token this surprising is neither helped nor hindered, so that short readings have no edge. */
const USUAL_SURPRISE = 3.5;
const MOST_SURPRISE = 10;

/** The likeliest well-formed reading of a strip, by CTC prefix beam search. */
export function decode({ tokens, costs, choices }: Omit<Strip, 'inked'>, odds: LetterOdds): Letter[] {
  const nothing: Reading = {
    before: null,
    token: BLANK,
    frame: 0,
    confidence: 1,
    phase: 'whole',
    context: SPACE,
    favour: 1,
    longer: [],
  };
  let beam: Weights[] = [{ reading: nothing, endingInBlank: 1, endingInToken: 0 }];

  for (let frame = 0, first = 0; first < tokens.length; frame++, first += choices) {
    const next: Weights[] = [];
    const isSurelyBlank = tokens[first] === BLANK && costs[first + 1] > HIGHEST_COST;
    for (let choice = first; !isSurelyBlank && choice < first + choices && costs[choice] <= HIGHEST_COST; choice++) {
      const sighting = { token: tokens[choice], chance: Math.exp(-costs[choice]), frame };
      for (let rank = 0; rank < beam.length; rank++) follow(beam[rank], sighting, next, odds);
    }
    if (next.length > 0) beam = strongest(next);
    else beam.forEach(passBlank);
  }
  return lettersOf((beam.find(({ reading }) => reading.phase !== 'onlyI') ?? beam[0]).reading);
}

/** Adds to `next` what a reading becomes if the frame holds this token. */
function follow(from: Weights, { token, chance, frame }: Sighting, next: Weights[], odds: LetterOdds): void {
  const { reading, endingInBlank, endingInToken } = from;
  const weight = (endingInBlank + endingInToken) * chance;
  if (weight < LEAST_SHARE_OF_BEST) return;
  if (token === BLANK) return add(next, reading, weight, 0);

  // The same token again is a new letter only after a blank.
  const repeats = token === reading.token;
  if (repeats) add(next, reading, 0, endingInToken * chance);
  const asNewLetter = repeats ? endingInBlank * chance : weight;
  const longer = asNewLetter >= LEAST_SHARE_OF_BEST ? extend(reading, token, odds) : null;
  if (longer) add(next, longer, 0, asNewLetter * longer.favour);

  const seen = repeats && endingInToken > endingInBlank ? reading : longer;
  if (seen && chance > seen.confidence) {
    seen.confidence = chance;
    seen.frame = frame;
  }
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
  let reading = before.longer.find((longer) => longer.token === token);
  if (!reading) {
    const surprise = Math.min(MOST_SURPRISE, surpriseAt(odds, before.context, token));
    const favour = Math.exp(ODDS_WEIGHT * (USUAL_SURPRISE - surprise));
    const context = token === SPACE ? SPACE : contextAfter(before.context, token);
    reading = { before, token, frame: 0, confidence: 0, phase, context, favour, longer: [] };
    before.longer.push(reading);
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
