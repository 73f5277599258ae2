import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useToasts } from '@/ui/Toast';
import { useWorkspace } from '@/work/WorkspaceContext';

export function CameraDeniedScreen({ onImport }: { onImport(): void }): ReactNode {
  const { system } = useWorkspace();
  const { attempt } = useToasts();
  return (
    <Screen>
      <Header />
      <EmptyState
        icon="camera-off"
        title="Panna needs the camera"
        message="Allow camera access in your phone's settings, then come back and scan. The pictures never leave this phone."
      >
        <Button label="Open settings" onPress={() => attempt("Settings couldn't be opened", system.openSettings)} />
        <Button kind="secondary" label="Import PDF" onPress={onImport} />
      </EmptyState>
    </Screen>
  );
}
