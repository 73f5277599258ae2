import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColours } from '@/ui/theme';

/** Whichever screen a link opens, Back leads to the Library. */
export const unstable_settings = { anchor: 'index' };

export default function Layout(): ReactNode {
  // A back swipe from anywhere but the edge would compete with dragging a zoomed page.
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: useColours().canvas },
      }}
    />
  );
}
