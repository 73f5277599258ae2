import { Problem } from '@/domain/problem';

import type { SqlConnection } from './database';

/** Migration n takes the database to version n. Once released, a migration never changes: add the next one. */
const MIGRATIONS = [
  /* 1 */ `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    pageCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE UNIQUE INDEX sessionsNewestFirst ON sessions (updatedAt DESC, id);

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    position INTEGER NOT NULL,
    imagePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    widthInPoints REAL,
    heightInPoints REAL,
    source TEXT NOT NULL,
    sourcePdfName TEXT,
    sourcePdfPage INTEGER,
    language TEXT NOT NULL,
    ocrStatus TEXT NOT NULL DEFAULT 'queued',
    ocrError TEXT,
    interruptedAttempts INTEGER NOT NULL DEFAULT 0,
    turnedByUser INTEGER NOT NULL DEFAULT FALSE,
    edited INTEGER NOT NULL DEFAULT FALSE,
    mayReplaceEdits INTEGER NOT NULL DEFAULT FALSE,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX pagesInOrder ON pages (sessionId, position, id);
  CREATE INDEX pagesWaiting ON pages (sessionId) WHERE ocrStatus IN ('queued', 'processing');

  -- Text is apart from pages, so that listing and reordering never touch it.
  -- The padding pushes it into overflow blocks, which SQLite wipes when it frees them. The start of a row lies in a
  -- block that is shared and rearranged, where stale copies outlive even secure_delete.
  CREATE TABLE pageTexts (
    pageId TEXT PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
    searchText TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;

  -- A page's blocks are always written and read together, so they are one JSON array in reading order.
  CREATE TABLE textBlocks (
    pageId TEXT PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    padding BLOB NOT NULL DEFAULT (zeroblob(4096)),
    blocks TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultLanguage TEXT NOT NULL,
    pageSize TEXT NOT NULL,
    jpegQuality TEXT NOT NULL
  ) STRICT;
  INSERT INTO settings VALUES (1, 'hi', 'original', 'high');

  CREATE TABLE looseFiles (path TEXT PRIMARY KEY, unwanted INTEGER NOT NULL) STRICT, WITHOUT ROWID;
  CREATE TRIGGER pageTakesFiles AFTER INSERT ON pages BEGIN
    DELETE FROM looseFiles WHERE path IN (new.imagePath, new.thumbnailPath);
  END;
  CREATE TRIGGER pageSwapsFiles AFTER UPDATE OF imagePath ON pages BEGIN
    INSERT INTO looseFiles VALUES (old.imagePath, TRUE), (old.thumbnailPath, TRUE);
    DELETE FROM looseFiles WHERE path IN (new.imagePath, new.thumbnailPath);
  END;
  CREATE TRIGGER pageLeavesFiles AFTER DELETE ON pages BEGIN
    INSERT INTO looseFiles VALUES (old.imagePath, TRUE), (old.thumbnailPath, TRUE);
  END;
  `,
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Problem('It was saved by a newer version of Panna. Update the app to open it');
  }
  // These can be chosen only while the file is empty: blocks as long as the padding, and a file that shrinks.
  if (version === 0) await connection.execAsync('PRAGMA page_size = 4096; PRAGMA auto_vacuum = FULL;');
  for (let next = version + 1; next <= MIGRATIONS.length; next++) {
    await connection.execAsync(`BEGIN; ${MIGRATIONS[next - 1]} PRAGMA user_version = ${next}; COMMIT;`);
  }
}
