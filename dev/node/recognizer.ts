import { join } from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Recognizer } from '@/domain/recognition';
import { createRecognizer } from '@/recognition/recognizer';
import type { Runtime } from '@/recognition/runtime';

import { openImage } from './images';

const MODELS = join(__dirname, '../../assets/models');

export interface NodeOptions {
  /** For each model. By default ONNX Runtime takes one for each core. */
  threads?: number;
}

export function createNodeRuntime({ threads = 0 }: NodeOptions = {}): Runtime {
  return {
    Tensor,
    loadModel: (name, options) =>
      InferenceSession.create(join(MODELS, `${name}.onnx`), { ...options, intraOpNumThreads: threads }),
    async decodeGrey(imagePath) {
      const { data, info } = await openImage(imagePath).greyscale().raw().toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, pixels: data };
    },
  };
}

export function createNodeRecognizer(options?: NodeOptions): Recognizer {
  return createRecognizer(createNodeRuntime(options));
}
