import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/ui/DeadEnds';
import { useColours } from '@/ui/theme';

/** Whichever screen a link opens, Back leads to the Library. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="This screen couldn't be shown"
      message="Your saved pages have been left as they are."
      onRetry={retry}
    />
  );
}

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
