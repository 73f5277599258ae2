import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { explain } from '@/domain/problem';
import { FailureScreen } from '@/ui/DeadEnds';
import { BUNDLED_FONTS } from '@/ui/fonts';
import { SheetProvider } from '@/ui/sheets/SheetProvider';
import { ToastProvider } from '@/ui/Toast';
import type { Workspace } from '@/work/workspace';
import { useWorkspace, WorkspaceContext } from '@/work/WorkspaceContext';

import { ErrorBoundary } from './ErrorBoundary';

interface Props extends Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> {
  open(): Promise<Workspace>;
}

function Overlays({ children }: { children?: ReactNode }): ReactNode {
  const { system } = useWorkspace();
  return (
    <ToastProvider explain={explain}>
      <SheetProvider interceptBack={system.interceptBack}>{children}</SheetProvider>
    </ToastProvider>
  );
}

/** Holds the splash screen until the fonts and the workspace are ready, then provides what every screen needs. */
export function Shell({ open, ...routing }: Props): ReactNode {
  const [hasFonts, fontError] = useFonts(BUNDLED_FONTS);
  const [opened, setOpened] = useState<PromiseSettledResult<Workspace>>();
  const start = useCallback(() => void Promise.allSettled([open()]).then(([outcome]) => setOpened(outcome)), [open]);
  const isReady = opened !== undefined && (hasFonts || fontError !== null);

  useEffect(start, [start]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {opened.status === 'rejected' ? (
          <FailureScreen
            title="Your library can't be opened"
            message={`${explain(opened.reason, 'Restarting your phone may help')}. Your pages have been left as they are. Uninstalling Panna would erase them.`}
            onRetry={start}
          />
        ) : (
          <WorkspaceContext value={opened.value}>
            <ErrorBoundary>
              <ExpoRoot {...routing} wrapper={Overlays} />
            </ErrorBoundary>
          </WorkspaceContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
