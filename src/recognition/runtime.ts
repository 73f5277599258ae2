import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

/** One byte a pixel, row by row from the top left. */
export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export type ModelName = 'line-finder' | 'line-reader';

/** What recognition needs from the platform it runs on. */
export interface Runtime {
  Tensor: TensorConstructor;
  loadModel(name: ModelName, options: InferenceSession.SessionOptions): Promise<InferenceSession>;
  /** The whole image, at full size. */
  decodeGrey(imagePath: string): Promise<GreyImage>;
}
