import type { Size } from '@/domain/size';

import { drawSample, SAMPLE_SIZE } from '../samples/drawSample';
import type { SamplePage } from '../samples/samplePages';

export function whiteCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export function toJpeg(context: OffscreenCanvasRenderingContext2D, quality = 0.95): Promise<Blob> {
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export function sampleJpeg(sample: SamplePage): Promise<Blob> {
  const context = whiteCanvas(SAMPLE_SIZE);
  drawSample(context, sample);
  return toJpeg(context);
}
