import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import { Problem, STORAGE_FULL } from '@/domain/problem';
import { UnreadableImageError, type Files, type Images, type JpegOptions } from '@/domain/services';
import { longSide, shrunkToFit } from '@/domain/size';

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;

function isWholeJpeg(bytes: Uint8Array): boolean {
  const hasMarker = (offset: number, marker: number): boolean => bytes[offset] === 0xff && bytes[offset + 1] === marker;
  // Some cameras add data of their own after the end.
  let end = bytes.length - 2;
  while (end > 0 && !hasMarker(end, END_OF_IMAGE)) end--;
  return hasMarker(0, START_OF_IMAGE) && end > 0;
}

// A photo's bitmap is 50 MB, so each one is released at once rather than left for the garbage collector.
async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function load(files: Files, uri: string): Promise<ImageRef> {
  try {
    return await render(ImageManipulator.manipulate(uri));
  } catch (error) {
    // Android reports a lack of memory in the same words as a damaged file, and only a damaged one may be dropped.
    if (isWholeJpeg(await files.read(uri))) throw error;
    throw new UnreadableImageError(`Not an image: ${uri}`, { cause: error });
  }
}

async function transform(
  original: ImageRef,
  { longestSide = Infinity, quarterTurns = 0 }: JpegOptions,
): Promise<ImageRef> {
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
      const image = await transform(await load(files, sourceUri), options);
      try {
        const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
        await files.move(uri, targetUri);
        // When the disk fills, the library on Android leaves the file cut short and reports success.
        if (!isWholeJpeg(await files.read(targetUri))) throw new Problem(STORAGE_FULL);
        return { width, height };
      } finally {
        image.release();
      }
    },
  };
}
