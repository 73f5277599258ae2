import { expose } from 'comlink';

import type { Recognizer } from '@/domain/recognition';
import { createRecognizer } from '@/recognition/recognizer';
import type { GreyImage } from '@/recognition/runtime';

import { whiteCanvas } from './canvas';
import { files, readBlob } from './files';
import { importServed, servedUrl } from './served';

async function decodeGrey(imageUri: string): Promise<GreyImage> {
  const bitmap = await createImageBitmap(await readBlob(imageUri));
  const { width, height } = bitmap;
  const context = whiteCanvas(bitmap);
  context.filter = 'grayscale(1)';
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, pixels: new Uint8Array(width * height).map((_, index) => data[4 * index]) };
}

/** Fetches everything at once, so that the preview goes on reading when the browser is put offline. */
async function load(): Promise<Recognizer> {
  const { InferenceSession, Tensor, env } = await importServed<typeof import('onnxruntime-web')>('onnxruntime.mjs');
  env.wasm.wasmBinary = await files.read(servedUrl('ort-wasm-simd-threaded.wasm'));
  const models = {
    'line-finder': await files.read(servedUrl('models/line-finder.onnx')),
    'line-reader': await files.read(servedUrl('models/line-reader.onnx')),
  };
  return createRecognizer({
    Tensor,
    decodeGrey,
    loadModel: (name, options) => InferenceSession.create(models[name], options),
  });
}

const loading = load();
expose({ recognize: async (...parameters) => (await loading).recognize(...parameters) } satisfies Recognizer);
