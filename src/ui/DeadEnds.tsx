import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState icon="file" title="Nothing here" message="This page or session may have been deleted.">
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function FailureScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}): ReactNode {
  return (
    <Screen>
      <EmptyState icon="alert-circle" tone="problem" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
