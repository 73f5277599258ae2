import * as fc from 'fast-check';

import { decode } from '@/recognition/decode';
import type { LetterOdds } from '@/recognition/letterOdds';
import { loadModels } from '@/recognition/models';
import { spell } from '@/recognition/syllables';

import alphabet from '../../assets/models/alphabet.json';
import { createNodeRuntime } from '../../dev/node/recognizer';

/** A frame's likeliest token, its runner-up and the runner-up's probability. */
type Frame = [string, string?, number?];

let odds: LetterOdds;

beforeAll(async () => {
  const openPage = await loadModels(createNodeRuntime({ threads: 1 }));
  odds = openPage({ width: 1, height: 1, pixels: new Uint8Array(1) }, 0).letterOdds;
});

function read(...frames: Frame[]) {
  const tokens = frames.flatMap(([best, second = '']) => [alphabet.indexOf(best), alphabet.indexOf(second)]);
  const costs = frames.flatMap(([, , doubt = 0]) => [-Math.log(1 - doubt), -Math.log(doubt)]);
  const letters = decode({ tokens: Int32Array.from(tokens), costs: Float32Array.from(costs), choices: 2 }, odds);
  return spell(letters.map(({ text }) => text));
}

test('a token held over several frames is written once', () => {
  expect(read(['क'], ['क'], ['म'])).toBe('कम');
});

test('a blank between two like tokens keeps both', () => {
  expect(read(['1'], [''], ['1'])).toBe('11');
});

test('ि and a reph move from where their ink is to where Unicode puts them', () => {
  expect(read(['प'], ['ू'], ['ि'], ['त'], ['र्'])).toBe('पूर्ति');
});

test('ि goes after the whole of a conjunct', () => {
  expect(read(['ि'], ['स्'], ['त'], ['्र'])).toBe('स्त्रि');
});

test('a second vowel sign loses to the next likeliest reading', () => {
  expect(read(['म'], ['े'], ['ै', 'ं', 0.1])).toBe('में');
});

test('a ि with no consonant after it is dropped', () => {
  expect(read(['क'], ['म'], ['ि'])).toBe('कम');
});

test('the likelier spelling settles a letter that the reader doubts', () => {
  expect(read(['ि'], ['व'], ['द्'], ['थ', 'य', 0.45], ['ा'])).toBe('विद्या');
});

test('an unlikely spelling stays when the reader is sure of it', () => {
  expect(read(['ि'], ['व'], ['द्'], ['थ', 'य', 0.002], ['ा'])).toBe('विद्था');
});

test('whatever the reader sees, every sign ends up on a letter that can carry it', () => {
  const token = fc.constantFrom('', ' ', 'a', '२', 'क', 'र', 'ड', 'स्', 'र्', '्र', 'अ', ...'ािुेंँः़्');
  const frame = fc.tuple(token, token, fc.constantFrom(0, 0.1, 0.4));
  const wellFormed = /^(?:[क-ह]़?(?:्|[ािुे]?[ंँः]?)|अ[ंँः]?|[ a२])*$/;

  fc.assert(
    fc.property(fc.array(frame, { maxLength: 12 }), (frames) => wellFormed.test(read(...frames))),
    { seed: 1, numRuns: 2000 },
  );
});
