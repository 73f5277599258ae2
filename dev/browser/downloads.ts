import { readBlob } from './files';
import { element } from './systemDialog';

function save(blob: Blob, name: string): void {
  element('a', { href: URL.createObjectURL(blob), download: name }).click();
}

export async function download(uri: string): Promise<void> {
  save(await readBlob(uri), decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)));
}

export async function downloadText(text: string): Promise<void> {
  save(new Blob([text]), 'Shared text.txt');
}
