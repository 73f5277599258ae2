import type { InferenceSession, Tensor } from 'onnxruntime-common';

import type { QuarterTurns } from '@/domain/recognition';
import { turned, type Size } from '@/domain/size';

import { type Box, boxAround, type Point, pointOnImage } from './geometry';
import type { LetterOdds } from './letterOdds';
import type { GreyImage, Runtime } from './runtime';

/** What the finder saw, in cells of 2 × 2 pixels of its view. */
export interface LineMap extends Size {
  /** 1 along the middle of a line. */
  core: Uint8Array;
  /** That line's body, in quarters of a cell. */
  bodies: Uint8Array;
  /** How much text seems to need 0, 1, 2 or 3 more turns. */
  votes: number[];
}

/** What the reader saw in a straightened line. */
export interface Strip {
  /** For each frame of 4 pixels, its `choices` likeliest tokens, best first. */
  tokens: Int32Array;
  /** Their negative log probabilities. */
  costs: Float32Array;
  choices: number;
  /** 1 for each column of pixels that has ink. */
  inked: Uint8Array;
}

/** An image as it looks after some turns. Every coordinate is in its pixels. */
export interface Page extends Size {
  quarterTurns: QuarterTurns;
  letterOdds: LetterOdds;
  /** Shows the finder a part of the page at the size `view`, whose sides are multiples of 32. */
  mapLines(part: Box, view: Size): Promise<LineMap>;
  /** Shows the reader what lies between two edges, as a strip `length` pixels long. */
  readStrip(top: Point[], bottom: Point[], length: number): Promise<Strip>;
}

export type OpenPage = (image: GreyImage, quarterTurns: QuarterTurns) => Page;

// No two inputs have the same size, so memory kept for the next run would only pile up.
const SESSION_OPTIONS: InferenceSession.SessionOptions = { enableCpuMemArena: false, enableMemPattern: false };

export async function loadModels(runtime: Runtime): Promise<OpenPage> {
  const integers = (...values: number[]): Tensor =>
    new runtime.Tensor('int32', Int32Array.from(values), [values.length]);
  const pixelsOf = ({ pixels, width, height }: GreyImage): Tensor =>
    // The phone's runtime ignores byteOffset, and would silently read the wrong bytes.
    new runtime.Tensor('uint8', pixels.byteOffset === 0 ? pixels : new Uint8Array(pixels), [height, width]);
  const outlineOf = (points: Point[]): Tensor => {
    const coordinates = Float32Array.from([...points.map(({ x }) => x), ...points.map(({ y }) => y)]);
    return new runtime.Tensor('float32', coordinates, [2, 2, points.length / 2]);
  };

  const finder = await runtime.loadModel('line-finder', SESSION_OPTIONS);
  const reader = await runtime.loadModel('line-reader', SESSION_OPTIONS);

  // The letter odds are constants of the reader's graph, which hands out nothing until it has read something.
  const onePixel = {
    page: pixelsOf({ width: 1, height: 1, pixels: new Uint8Array(1) }),
    outline: outlineOf([0, 1].flatMap((y) => [0, 1].map((x) => ({ x, y })))),
    length: integers(8),
  };
  const tables = await reader.run(onePixel, ['grams', 'gram_costs', 'back_off_costs']);
  const letterOdds = {
    grams: new Uint32Array(tables.grams.data as Int32Array),
    costs: tables.gram_costs.data as Uint8Array,
    backOffCosts: tables.back_off_costs.data as Uint8Array,
  };

  return (image, quarterTurns) => {
    const page = pixelsOf(image);
    const onImage = (point: Point): Point => pointOnImage(point, image, quarterTurns);
    return {
      ...turned(image, quarterTurns),
      quarterTurns,
      letterOdds,

      async mapLines(part, view) {
        const window = boxAround([onImage({ x: part.left, y: part.top }), onImage({ x: part.right, y: part.bottom })]);
        const size = turned(view, quarterTurns);
        const { core, bodies, votes } = await finder.run({
          page,
          window: integers(...[window.top, window.left, window.bottom, window.right].map(Math.round)),
          size: integers(size.height, size.width),
          quarter_turns: integers(quarterTurns),
        });
        return {
          width: view.width / 2,
          height: view.height / 2,
          core: core.data as Uint8Array,
          bodies: bodies.data as Uint8Array,
          votes: Array.from(votes.data as Float32Array),
        };
      },

      async readStrip(top, bottom, length) {
        const feeds = { page, outline: outlineOf([...top, ...bottom].map(onImage)), length: integers(length) };
        const { tokens, costs, inked } = await reader.run(feeds, ['tokens', 'costs', 'inked']);
        return {
          tokens: tokens.data as Int32Array,
          costs: costs.data as Float32Array,
          choices: tokens.dims[2],
          inked: inked.data as Uint8Array,
        };
      },
    };
  };
}
