import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { UnreadableImageError, type Images, type JpegOptions } from '@/domain/services';
import type { Size } from '@/domain/size';

import { withFolders } from './files';

export async function encodeJpeg(
  path: string,
  { quality, longestSide, quarterTurns = 0 }: JpegOptions,
): Promise<{ jpeg: Buffer; size: Size }> {
  try {
    const { data, info } = await sharp(await readFile(path), { autoOrient: true })
      .rotate(90 * quarterTurns)
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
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
