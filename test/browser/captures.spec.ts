import { expect } from '@playwright/test';

import { blankPicture } from '../support/pictures';
import { test } from './user';

test("the phone's image code drops an empty capture and keeps the next", async ({ user, page }) => {
  await user.launch({ path: '/?ocr=fixed' });
  await user.tap('Scan');
  await page.locator('input[type=file]').setInputFiles([
    { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
    { name: 'good.jpg', mimeType: 'image/jpeg', buffer: await blankPicture() },
  ]);
  await user.tap('Done');
  await user.tap('New session');
  await expect(page.getByText('Saved 1 of 2 pages. Capture 1 came out damaged')).toBeVisible();
});
