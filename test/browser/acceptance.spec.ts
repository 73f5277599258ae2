import { expect } from '@playwright/test';

import { readWithPdfJs } from '../support/pdfReaders';
import { RAINS, SCHOOL, test, VILLAGE } from './user';

test('acceptance 1: a fresh install shows an empty library with Scan and Import', async ({ user }) => {
  await user.launch();
  await expect(user.heading('No sessions yet')).toBeVisible();
  await expect(user.button('Scan')).toBeVisible();
  await expect(user.button('Import PDF')).toBeVisible();
});

test('acceptance 2: three scanned pages make a session and go from queued to done', async ({ user, context }) => {
  // Holding the models back keeps the first states on screen long enough to be seen.
  let letModelsLoad;
  const held = new Promise((resolve) => (letModelsLoad = resolve));
  await context.route('**/*.onnx', (route) => held.then(() => route.continue()));
  await user.launch({ cameraAccess: '' });
  await user.tap('Scan');
  await user.tap('Allow');
  for (const { name } of [SCHOOL, RAINS, VILLAGE]) await user.tap(name);
  await user.tap('Done');
  await user.tap('New session');

  await expect(user.heading(/^Scan \d/)).toBeVisible();
  await expect(user.button(/^Page \d,/)).toContainText(['processing', 'queued', 'queued']);
  letModelsLoad();
  await expect(user.button(/^Page \d, done$/)).toHaveCount(3);
});

test('acceptance 3: the editor shows the text of a printed Hindi page', async ({ user }) => {
  await user.launch();
  await user.scanSession('पाठ', [SCHOOL]);
  await user.tap('Page 1, done');
  await expect(user.field('Page text')).toHaveValue([SCHOOL.heading, ...SCHOOL.lines].filter(Boolean).join('\n'));
});

test('acceptance 4: importing pages 5 to 8 of 20 gives those four pages', async ({ user, page }) => {
  await user.launch();
  await user.openSamplePdf('5', '8');
  await user.tap('Process');
  await user.tap(/^Page 1,/);
  for (const number of [1, 2, 3, 4]) {
    await expect(user.heading(`Page ${number} of 4`)).toBeVisible();
    await expect(page.getByText(`PDF page ${number + 4}`)).toBeVisible();
    if (number < 4) await user.tap('Next page');
  }
});

test('acceptance 5: From 9 and To 3 shows an inline error and creates nothing', async ({ user, page }) => {
  await user.launch();
  await user.openSamplePdf('9', '3');
  await user.tap('Process');
  await expect(page.getByRole('alert')).toHaveText("From can't be after To.");
  await user.tap('Back');
  await expect(user.heading('No sessions yet')).toBeVisible();
});

test('acceptance 6: saved text persists and the page is marked "edited"', async ({ user, page }) => {
  await user.launch();
  await user.scanSession('पाठ', [SCHOOL]);
  await user.tap('Page 1, done');
  await user.field('Page text').fill('मेरा सुधार');
  await user.tap('Save');
  await expect(user.button('Save')).toBeDisabled();
  await user.tap('Back');
  await expect(user.button('Page 1, done, edited')).toBeVisible();
  await page.reload();
  await user.tap('Page 1, done, edited');
  await expect(user.field('Page text')).toHaveValue('मेरा सुधार');
});

test('acceptance 7: a search lists both sessions with the word highlighted', async ({ user, page }) => {
  await user.launch();
  await user.scanSession('पहला', [SCHOOL]);
  await user.tap('Back');
  await user.scanSession('दूसरा', [VILLAGE, RAINS]);
  await user.tap('Back');
  await page.getByRole('searchbox').fill('विद्यालय');

  await expect(user.button(/विद्यालय/)).toContainText([/दूसरा.*Page 2/, /पहला.*Page 1/]);
  const highlights = page.getByText('विद्यालय', { exact: true });
  await expect(highlights).toHaveCount(2);
  await expect(highlights.first()).toHaveCSS('background-color', 'rgb(238, 241, 253)');
});

test('acceptance 8: another PDF reader finds the words on each exported page', async ({ user }) => {
  await user.launch();
  await user.scanSession('पाठ', [SCHOOL, RAINS, VILLAGE]);
  expect(await readWithPdfJs(await user.exportAs('Searchable PDF'))).toEqual([
    expect.stringContaining('हमारा विद्यालय गाँव के बीच में है'),
    expect.stringContaining('बच्चे छाता लेकर विद्यालय जाते हैं'),
    expect.stringContaining('शाळा आणि आंब्याची बाग'),
  ]);
});

test('acceptance 9: a text export has its page headers in order', async ({ user }) => {
  await user.launch();
  await user.scanSession('पाठ', [SCHOOL, VILLAGE]);
  expect(String(await user.exportAs('Plain text'))).toMatch(
    /^--- Page 1 ---\nहमारा विद्यालय\n.*\n--- Page 2 ---\nमाझे गाव\n/s,
  );
});

test('acceptance 10: scanning and reading work offline, and no request leaves localhost', async ({ user, context }) => {
  const hosts = new Set();
  context.on('request', (request) => hosts.add(new URL(request.url().replace(/^blob:/, '')).hostname));
  // A phone has these in the app. The preview has to fetch them first.
  const fetched = ['line-reader.onnx', 'pdfium.wasm'].map((name) =>
    context.waitForEvent('requestfinished', { predicate: (request) => request.url().endsWith(name), timeout: 0 }),
  );
  await user.launch();
  await Promise.all(fetched);
  await context.setOffline(true);

  await user.scanSession('पाठ', [SCHOOL]);
  expect(String(await user.exportAs('Plain text'))).toContain('हमारा विद्यालय');
  expect([...hosts]).toEqual(['localhost']);
});

test('acceptance 11: a denied camera is explained, with a button that opens settings', async ({ user, page }) => {
  await user.launch({ cameraAccess: 'Deny' });
  await user.tap('Scan');
  await expect(user.heading('Panna needs the camera')).toBeVisible();
  await user.tap('Open settings');
  await expect(page.getByRole('dialog', { name: 'Camera access' })).toBeVisible();
});

test('acceptance 12: a deleted session disappears and storage used goes down', async ({ user }) => {
  await user.launch();
  await user.scanSession('पाठ', [SCHOOL]);
  await user.tap('Back');
  const before = await user.kilobytesUsed();
  await user.button(/^पाठ, 1 page/).click({ delay: 1500 });
  await user.tap('Delete');
  await user.tap('Delete session');
  await expect(user.heading('No sessions yet')).toBeVisible();
  await expect.poll(() => user.kilobytesUsed()).toBeLessThan(before);
});
