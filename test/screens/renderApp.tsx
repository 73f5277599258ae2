import { fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Shell } from '@/shell/Shell';
import { openWorkspace } from '@/work/workspace';

const SMALL_PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
};

/** Starts the app on a test phone, drawn with React Native's own components rather than the browser's. */
export async function renderApp(phone, location = '/') {
  await phone.kill();
  const opening = openWorkspace(phone.services());
  render(
    <SafeAreaProvider initialMetrics={SMALL_PHONE}>
      <Shell open={() => opening} context={getMockContext('./app')} location={location} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return opening.catch(() => null);
}

export const button = (name) => screen.findByRole('button', { name });
export const tap = async (name) => void fireEvent.press(await button(name));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
