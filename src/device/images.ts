import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import { UnreadableImageError, type Files, type Images, type JpegOptions } from '@/domain/services';
import { longSide, shrunkToFit } from '@/domain/size';

// A photo's bitmap is 50 MB, so each one is released at once rather than left for the garbage collector.
async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function load(uri: string, { longestSide = Infinity, quarterTurns = 0 }: JpegOptions): Promise<ImageRef> {
  const original = await render(ImageManipulator.manipulate(uri)).catch((cause: unknown) => {
    throw new UnreadableImageError(`Not an image: ${uri}`, { cause });
  });
  try {
    const context = ImageManipulator.manipulate(original);
    if (longSide(original) > longestSide) context.resize(shrunkToFit(original, longestSide));
    if (quarterTurns > 0) context.rotate(90 * quarterTurns);
    return await render(context);
  } finally {
    original.release();
  }
}

export function createImages(files: Files): Images {
  return {
    async writeJpeg(sourceUri, targetUri, options) {
      const image = await load(sourceUri, options);
      try {
        const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
        await files.move(uri, targetUri);
        return { width, height };
      } finally {
        image.release();
      }
    },
  };
}
