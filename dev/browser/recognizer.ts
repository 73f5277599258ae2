import { wrap } from 'comlink';

import type { Recognizer } from '@/domain/recognition';

/** The real pipeline and models, in a worker, since a browser runs WebAssembly on the thread that calls it. */
export function createWorkerRecognizer(): Recognizer {
  const remote = wrap<Recognizer>(new Worker(new URL('./recognizerWorker', window.location.href)));
  return { recognize: (...parameters) => remote.recognize(...parameters) };
}
