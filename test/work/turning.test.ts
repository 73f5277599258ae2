import { expect, test } from '@jest/globals';
import sharp from 'sharp';

import { rotatePage } from '@/work/pageActions';

import { createNodeRecognizer } from '../../dev/node/recognizer';
import { SAMPLE_PAGES } from '../../dev/samples/samplePages';
import { readingEnds, startWithSession } from '../support/actions';
import { printedPage } from '../support/pictures';
import { TestPhone } from '../support/testPhone';
import { startReading } from './startReading';

const recognizer = createNodeRecognizer({ threads: 1 });

test('a sideways scan is replaced by an upright image', async () => {
  const phone = new TestPhone({ recognizer });
  const sideways = sharp(await printedPage(SAMPLE_PAGES[0]))
    .rotate(90)
    .toBuffer();
  const { app, page } = await startWithSession(phone, [sideways]);
  const { blocks } = await recognizer.recognize(app.files.documentUri(page.imagePath), 'hi', { keepOrientation: true });
  expect(blocks[1].text).toBe('विद्यालय');
  expect(await phone.filesLeft()).toHaveLength(2);
});

test('a turn that the user made stays', async () => {
  const { app, store, page } = await startWithSession(new TestPhone({ recognizer }), [printedPage(SAMPLE_PAGES[0])]);
  await rotatePage(app, page, 1);
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ width: page.height, height: page.width, ocrStatus: 'done' });
});

test('a page rotated while it is being read is read again', async () => {
  const reading = await startReading(1);
  await rotatePage(reading.app, reading.page, 1);
  await reading.recognizer.answer('पुराना');
  await reading.recognizer.answer('नया');
  await readingEnds(reading.app);
  expect((await reading.store.pages.get(reading.page.id)).text).toBe('नया');
});

test('a page that OCR put right behind the menu is not turned a second time', async () => {
  const reading = await startReading(1);
  await reading.recognizer.answer('सीधा', 1);
  await readingEnds(reading.app);
  await expect(rotatePage(reading.app, reading.page, 1)).rejects.toThrow();
  expect(await reading.store.pages.get(reading.page.id)).toMatchObject({ width: reading.page.height, text: 'सीधा' });
});
