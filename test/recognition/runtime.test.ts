import { join } from 'node:path';

import type { TensorConstructor } from 'onnxruntime-common';

import { textOf } from '@/domain/recognition';
import { createRecognizer } from '@/recognition/recognizer';

import { createNodeRuntime } from '../../dev/node/recognizer';
import { pageOf, SCHOOL, scratchFolder } from './pages';

const runtime = createNodeRuntime({ threads: 1 });
const path = join(scratchFolder, 'school.png');

beforeAll(() => pageOf([SCHOOL[0]]).toFile(path));

test('each model is loaded once, however many pages are read', async () => {
  const loadModel = jest.fn(runtime.loadModel);
  const recognizer = createRecognizer({ ...runtime, loadModel });

  await Promise.all([recognizer.recognize(path, 'hi'), recognizer.recognize(path, 'hi')]);

  expect(loadModel.mock.calls.map(([name]) => name)).toEqual(['line-finder', 'line-reader']);
});

test('a load that failed is tried again for the next page', async () => {
  const loadModel = jest.fn(runtime.loadModel).mockRejectedValueOnce('out of memory');
  const recognizer = createRecognizer({ ...runtime, loadModel });
  await expect(recognizer.recognize(path, 'hi')).rejects.toBe('out of memory');

  expect(textOf((await recognizer.recognize(path, 'hi')).blocks)).toBe(SCHOOL[0]);
});

test("pixels from the middle of a buffer are read right by a runtime that, like the phone's, ignores offsets", async () => {
  function Tensor(type, data, dims) {
    return new runtime.Tensor(type, new data.constructor(data.buffer, 0, data.length), dims);
  }
  async function decodeGrey(imagePath: string) {
    const { pixels, ...size } = await runtime.decodeGrey(imagePath);
    return { ...size, pixels: Buffer.concat([Buffer.alloc(pixels.length), pixels]).subarray(pixels.length) };
  }
  const recognizer = createRecognizer({ ...runtime, Tensor: Tensor as unknown as TensorConstructor, decodeGrey });

  expect(textOf((await recognizer.recognize(path, 'hi')).blocks)).toBe(SCHOOL[0]);
});
