import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

import { SAMPLE_PAGES } from '../../dev/samples/samplePages';

export const [SCHOOL, RAINS, VILLAGE] = SAMPLE_PAGES;

/** What a person does in the preview, by the roles and labels that a screen reader would find. */
class User {
  constructor(page) {
    this.page = page;
  }

  button = (name) => this.page.getByRole('button', { name, exact: true });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name });
  tap = (name) => this.button(name).click();

  async launch({ path = '/', cameraAccess = 'Allow' } = {}) {
    await this.page.addInitScript((answer) => (localStorage.cameraAccess ??= answer), cameraAccess);
    await this.page.goto(path);
    await expect(this.heading('Library')).toBeVisible();
  }

  async capture(samples) {
    await this.tap('Scan');
    for (const { name } of samples) await this.tap(name);
    await this.tap('Done');
  }

  async scanSession(title, samples) {
    await this.tap('New');
    await this.capture(samples);
    await this.field('Title').fill(title);
    await this.tap('New session');
    await expect(this.button(new RegExp(`^Page ${samples.length}, (done|failed)`))).toBeVisible();
  }

  async openSamplePdf(from, to) {
    await this.tap('Import PDF');
    await this.tap('Use a 20-page sample');
    await this.field('From').fill(from);
    await this.field('To').fill(to);
  }

  async exportAs(format) {
    await this.tap('Export');
    await this.page.getByRole('radio', { name: format }).click();
    const download = this.page.waitForEvent('download');
    await this.tap('Share');
    return readFile(await (await download).path());
  }

  async kilobytesUsed() {
    await this.tap('Settings');
    const [amount, unit] = (await this.page.getByText(/^[\d.]+ [KM]B$/).textContent()).split(' ');
    await this.tap('Back');
    return amount * (unit === 'MB' ? 1000 : 1);
  }
}

export const test = base.extend({
  async user({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new User(page));
    expect(errors).toEqual([]);
  },
});
