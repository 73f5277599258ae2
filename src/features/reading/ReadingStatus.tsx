import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { useWorkspace } from '@/work/WorkspaceContext';

/** What the OCR queue is doing. Draws nothing while it rests. */
export function ReadingStatus(): ReactNode {
  const { queue } = useWorkspace();
  const { progress, stalledBy } = useStore(queue.status);
  if (stalledBy) {
    const resume = { label: 'Resume', onPress: (): void => queue.resume() };
    return <Notice tone="problem" message={`Reading stopped. ${stalledBy}.`} action={resume} />;
  }
  if (!progress) return null;
  const { current, total } = progress;
  return <ProgressBar label={`Reading ${current} of ${total}`} progress={(current - 1) / total} />;
}
