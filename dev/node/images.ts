import { writeFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { UnreadableImageError, type Images, type JpegOptions } from '@/domain/services';
import type { Size } from '@/domain/size';

import { withFolders } from './files';

// Each image is opened once, so a cache would only hold memory, and files that have since changed.
sharp.cache(false);

/** The image as a viewer shows it: turned as its EXIF says, and on white where it is transparent. */
export function openImage(path: string): Sharp {
  return sharp(path, { autoOrient: true, failOn: 'truncated' }).flatten({ background: 'white' });
}

export async function encodeJpeg(
  path: string,
  { quality, longestSide, quarterTurns = 0 }: JpegOptions,
): Promise<{ jpeg: Buffer; size: Size }> {
  try {
    const { data, info } = await openImage(path)
      .rotate(90 * quarterTurns)
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .jpeg({ quality: Math.round(100 * quality) })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, size: { width: info.width, height: info.height } };
  } catch (cause) {
    throw new UnreadableImageError(`Not an image: ${path}`, { cause });
  }
}

export const nodeImages: Images = {
  async writeJpeg(source, target, options) {
    const { jpeg, size } = await encodeJpeg(source, options);
    await writeFile(await withFolders(target), jpeg, { flag: 'wx' });
    return size;
  },
};
