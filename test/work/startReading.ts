import { heldRecognizer, scan, upTo } from '../support/actions';
import { numberedPicture } from '../support/pictures';
import { TestPhone } from '../support/testPhone';

/** A new session whose first page is in the middle of being read. */
export async function startReading(pageCount) {
  const recognizer = heldRecognizer();
  const phone = new TestPhone({ recognizer });
  const app = await phone.start();
  const { sessionId } = await scan(phone, app, upTo(pageCount).map(numberedPicture));
  await recognizer.isReading();
  const [page] = await app.store.pages.list(sessionId);
  return { phone, app, store: app.store, sessionId, page, recognizer };
}
