import { randomUUID } from 'node:crypto';
import { constants, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';

import { afterEach } from '@jest/globals';

import { openStore } from '@/storage/openStore';
import { openWorkspace } from '@/work/workspace';

import { FAKE_RECOGNIZERS } from '../../dev/fakeRecognizers';
import { createNodeFiles, filesUnder, withFolders } from '../../dev/node/files';
import { nodeImages } from '../../dev/node/images';
import { openNodeConnection } from '../../dev/node/sqlite';
import { blankPicture } from './pictures';

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.kill();
    rmSync(phone.root, { recursive: true, force: true });
  }
});

/** Takes any file for a PDF of 300 blank pages. */
const fakePdfRenderer = {
  pageCount: async () => 300,
  pageSize: async () => ({ width: 20, height: 300 }),
  async renderPage(_pdfUri, _pageNumber, { uri, width, height }) {
    await writeFile(await withFolders(uri), await blankPicture(width, height));
  },
};

/** A phone with real files, real SQLite and real JPEGs, on which the app can be started, killed and started again. */
export class TestPhone {
  root = mkdtempSync(join(tmpdir(), 'panna-'));
  recognizer = FAKE_RECOGNIZERS.fixed;
  pdfRenderer = fakePdfRenderer;
  freeBytes = 1e12;
  /** What the scanner and the camera give next: pictures, or an error. */
  nextScan = [];
  nextPhotos = [];
  nextPdf = { name: 'book.pdf', bytes: '' };
  sharedFiles = [];
  wakeLocks = 0;
  backInterceptors = [];
  /** Sees each call to the disk or the database first, and may throw or wait. */
  beforeCall = (_name, _values) => {};
  run = null;

  constructor(overrides = {}) {
    Object.assign(this, overrides);
    phones.push(this);
  }

  get databasePath() {
    return join(this.root, 'panna.db');
  }

  get chosenFolder() {
    return join(this.root, 'chosen');
  }

  async start() {
    await this.kill();
    return openWorkspace(this.services());
  }

  /** From here on no call of the running app returns, and its open transaction is lost. */
  async kill() {
    const { run } = this;
    this.run = null;
    await Promise.allSettled(run?.calls ?? []);
    await run?.connection?.closeAsync();
  }

  /** Every file of the app's but its database. */
  async filesLeft() {
    const paths = [
      ...(await filesUnder(join(this.root, 'documents'))),
      ...(await filesUnder(join(this.root, 'cache'))),
    ];
    return paths.map((path) => relative(this.root, path));
  }

  async leaveInCache(folder, contents) {
    if (contents instanceof Error) throw contents;
    const paths = [];
    for (const bytes of contents) {
      paths.push(await withFolders(join(this.root, 'cache', folder, String(process.hrtime.bigint()))));
      await writeFile(paths.at(-1), await bytes);
    }
    return paths;
  }

  services() {
    const run = (this.run = { calls: new Set(), connection: null });
    const { documentUri, cacheUri, scratchFolders, ...files } = createNodeFiles(this.root);
    const mortal = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [
          name,
          (...values) => this.callUnlessKilled(run, name, call, values),
        ]),
      );
    mkdirSync(this.chosenFolder, { recursive: true });

    return {
      openStore: async () => {
        const connection = openNodeConnection(this.databasePath);
        const store = await openStore(mortal(connection));
        run.connection = connection;
        // A test kills the app, never the machine, so nothing need wait for the disk.
        await connection.execAsync('PRAGMA synchronous = OFF');
        return store;
      },
      files: { documentUri, cacheUri, scratchFolders, ...mortal({ ...files, freeBytes: async () => this.freeBytes }) },
      images: mortal(nodeImages),
      pdfRenderer: mortal(this.pdfRenderer),
      recognizer: { recognize: (...values) => this.recognizer.recognize(...values) },
      scanner: {
        requestCameraAccess: async () => true,
        scan: async () => this.leaveInCache('scanner', await this.nextScan),
        takePhoto: () => this.leaveInCache('scanner', this.nextPhotos.splice(0, 1)),
        unclaimedCaptures: () => filesUnder(cacheUri('scanner')),
      },
      pickers: {
        pickPdf: async () => ({
          name: this.nextPdf.name,
          uri: (await this.leaveInCache('picker', [this.nextPdf.bytes]))[0],
        }),
        pickFolder: async () => ({
          names: () => files.list(this.chosenFolder),
          copyIn: (path) => copyFile(path, join(this.chosenFolder, basename(path)), constants.COPYFILE_EXCL),
        }),
      },
      sharing: {
        shareFile: async (path) => this.sharedFiles.push({ name: basename(path), bytes: await readFile(path) }),
      },
      system: {
        newId: randomUUID,
        keepAwakeWhile: (work) => {
          this.wakeLocks++;
          return work().finally(() => this.wakeLocks--);
        },
        interceptBack: (onBack) => {
          this.backInterceptors.push(onBack);
          return () => this.backInterceptors.splice(this.backInterceptors.indexOf(onBack), 1);
        },
      },
    };
  }

  async callUnlessKilled(run, name, call, values) {
    if (this.run === run) await this.beforeCall(name, values);
    if (this.run !== run) return new Promise(() => {});
    const result = call(...values);
    run.calls.add(result);
    return result.finally(() => run.calls.delete(result));
  }
}
