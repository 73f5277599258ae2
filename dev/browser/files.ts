import type { Files } from '@/domain/services';

const storage = caches.open('files');

/** Starts the service worker that answers for the files' URLs. */
export async function serveFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const isServing = new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  await serviceWorker.register('/files-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await isServing;
}

function uriIn(folder: string, path: string): string {
  return `${location.origin}/files/${folder}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function urisUnder(folderUri: string): Promise<string[]> {
  const requests = await (await storage).keys();
  return requests.map((request) => request.url).filter((uri) => uri.startsWith(`${folderUri}/`));
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = (await (await storage).match(uri)) ?? (await fetch(uri));
  if (!response.ok) throw new Error(`No such file: ${uri}`);
  return response.blob();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await storage).put(uri, new Response(blob));
}

/** Puts a file where a phone's scanner or picker would leave it. */
export async function leaveInCache(folder: 'scanner' | 'picker', blob: Blob): Promise<string> {
  const uri = files.cacheUri(`${folder}/${crypto.randomUUID()}`);
  await writeBlob(uri, blob);
  return uri;
}

/** Files in the browser's Cache storage, which survives a reload. */
export const files: Files = {
  documentUri: (path) => uriIn('documents', path),
  cacheUri: (path) => uriIn('cache', path),
  exists: async (uri) => (await (await storage).match(uri)) !== undefined,
  list: async (folderUri) => (await urisUnder(folderUri)).map((uri) => uri.slice(folderUri.length + 1)),
  read: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  scratchFolders: ['picker'],

  async create(uri) {
    const parts: Blob[] = [];
    return {
      write: (bytes) => parts.push(new Blob([bytes as BlobPart])),
      close: () => writeBlob(uri, new Blob(parts)),
    };
  },

  async move(fromUri, toUri) {
    await writeBlob(toUri, await readBlob(fromUri));
    await (await storage).delete(fromUri);
  },

  async remove(uri) {
    for (const file of [uri, ...(await urisUnder(uri))]) await (await storage).delete(file);
  },

  async folderBytes(folderUri) {
    const blobs = await Promise.all((await urisUnder(folderUri)).map(readBlob));
    return blobs.reduce((sum, blob) => sum + blob.size, 0);
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
