import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pageNumbers, startWithSession } from '../support/actions';
import { TestPhone } from '../support/testPhone';
import { button, renderApp, tap, type } from './renderApp';

async function openSession(pageCount, editedText) {
  const phone = new TestPhone();
  const { store, session, page } = await startWithSession(phone, pageCount);
  if (editedText) await store.pages.saveText(page, editedText);
  return { phone, session, app: await renderApp(phone, `/session/${session.id}`) };
}

test.each(['Back', 'Next page'])('%s asks before dropping unsaved text', async (wayOut) => {
  await openSession(2);
  await tap('Page 1, done');
  await type('Page text', 'अधूरा सुधार');
  await tap(wayOut);
  await tap('Keep editing');
  expect(await screen.findByDisplayValue('अधूरा सुधार')).toBeOnTheScreen();
});

test('Save stays within reach while the keyboard is open', async () => {
  await openSession(1);
  await tap('Page 1, done');
  await type('Page text', 'मेरा सुधार');
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 360, height: 280 } });
  await button('Hide keyboard');
  await tap('Save');
  DeviceEventEmitter.emit('keyboardDidHide');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a save that fails says why and keeps the typed text', async () => {
  const { phone } = await openSession(1);
  await tap('Page 1, done');
  await type('Page text', 'मेरा सुधार');
  phone.beforeCall = (name) => {
    if (name === 'runAsync') throw new Error('database or disk is full');
  };
  await tap('Save');
  await screen.findByText('Storage full');
  expect(screen.getByDisplayValue('मेरा सुधार')).toBeOnTheScreen();
});

test('Re-run OCR replaces edits once the user agrees', async () => {
  await openSession(1, 'मेरा सुधार');
  await tap('Page 1, done, edited');
  await tap('Re-run OCR');
  await tap('Replace edits');
  expect(await screen.findByDisplayValue(/^हमारा विद्यालय/)).toBeOnTheScreen();
});

test('rotating an edited page asks first', async () => {
  await openSession(1, 'मेरा सुधार');
  await tap('Options for page 1');
  await tap('Rotate right');
  expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
});

test('a page can be moved to a number typed in Devanagari digits', async () => {
  const { app, session } = await openSession(3, 'पहला');
  await tap('Options for page 1');
  await tap('Move to page…');
  await type('Page number', '३');
  await tap('Move');
  await button('Page 3, done, edited');
  expect(await pageNumbers(app, session.id)).toEqual([2, 3, 1]);
});

test('a page is deleted once the user confirms', async () => {
  await openSession(1);
  await tap('Options for page 1');
  await tap('Delete');
  await tap('Delete page');
  expect(await screen.findByText('No pages')).toBeOnTheScreen();
});
