import type { Scanner } from '@/domain/services';
import { countOf } from '@/domain/wording';

import { SAMPLE_PAGES, type SamplePage } from '../samples/samplePages';
import { requestCameraAccess } from './cameraAccess';
import { sampleJpeg, toJpeg, whiteCanvas } from './canvas';
import { files, leaveInCache } from './files';
import { element, fileButton, showSystemDialog } from './systemDialog';

/** A camera's pictures are never transparent. A file that is no image goes on to the app, as a bad capture. */
async function asPhotograph(file: Blob): Promise<Blob> {
  const bitmap = file.type === 'image/jpeg' ? null : await createImageBitmap(file).catch(() => null);
  if (!bitmap) return file;
  const context = whiteCanvas(bitmap);
  context.drawImage(bitmap, 0, 0);
  return toJpeg(context);
}

async function capture(title: string): Promise<string[]> {
  const captured: Blob[] = [];
  const count = element('output', {}, 'No pages yet');
  function add(...pictures: Blob[]): void {
    captured.push(...pictures);
    count.value = `${countOf(captured.length, 'page')} captured`;
  }

  async function sampleButton(sample: SamplePage): Promise<Node> {
    const jpeg = await sampleJpeg(sample);
    const picture = element('img', { src: URL.createObjectURL(jpeg), alt: '' });
    return element('button', { type: 'button', onclick: () => add(jpeg) }, picture, sample.name);
  }

  const samples = element('div', { className: 'samples' }, ...(await Promise.all(SAMPLE_PAGES.map(sampleButton))));
  const input = element('input', { type: 'file', accept: 'image/*', multiple: true });
  input.addEventListener('change', () => add(...(input.files ?? [])));
  const answer = await showSystemDialog({
    title,
    message: "This stands in for the phone's camera. Pick pages in the order you would scan them.",
    content: [samples, ...fileButton('Use my own images', input), count],
    buttons: ['Done', 'Cancel'],
  });
  if (answer !== 'Done') return [];

  const uris: string[] = [];
  for (const picture of captured) uris.push(await leaveInCache('scanner', await asPhotograph(picture)));
  return uris;
}

export const scanner: Scanner = {
  requestCameraAccess,
  scan: () => capture('Scanner'),
  takePhoto: () => capture('Camera'),

  async unclaimedCaptures() {
    return (await files.list(files.cacheUri('scanner'))).map((name) => files.cacheUri(`scanner/${name}`));
  },
};
