import { writeFile } from 'node:fs/promises';

import { blocksFor, FIXED_TEXT } from '../../dev/fakeRecognizers';
import { withFolders } from '../../dev/node/files';
import { fillSession } from '../../dev/node/fillSession';
import { upTo } from './actions';
import { blankPicture } from './pictures';

/** Puts read sessions on a phone before the app starts. Returns the last one's id. */
export async function fillLibrary(phone, { sessionCount = 1, pageCount = 1 }) {
  const { openStore, files } = phone.services();
  const store = await openStore();
  const picture = await blankPicture();
  let sessionId;
  for (const number of upTo(sessionCount)) {
    sessionId = await fillSession(store, {
      title: `Book ${number}`,
      pageCount,
      blocksAt: () => blocksFor(FIXED_TEXT),
      writeImage: async ({ imagePath }) => writeFile(await withFolders(files.documentUri(imagePath)), picture),
    });
  }
  await phone.kill();
  return sessionId;
}
