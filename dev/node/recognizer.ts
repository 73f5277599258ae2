import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp, { type Sharp } from 'sharp';
import type { Recognizer } from '@/domain/recognition';
import { createRecognizer } from '@/recognition/recognizer';
import type { Runtime } from '@/recognition/runtime';

const MODELS = join(__dirname, '../../assets/models');

export interface NodeOptions {
  /** For each model. By default ONNX Runtime takes one for each core. */
  threads?: number;
}

/** The image as a viewer shows it: turned as its EXIF says, and on white where it is transparent. */
export function openImage(path: string): Sharp {
  return sharp(path, { autoOrient: true, failOn: 'truncated' }).flatten({ background: 'white' });
}

export function createNodeRuntime({ threads = 0 }: NodeOptions = {}): Runtime {
  // Each image is opened once, so a cache would only hold memory, and files that have since changed.
  sharp.cache(false);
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
