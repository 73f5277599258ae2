import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { countOf } from '@/domain/wording';
import { Notice } from '@/ui/Notice';
import type { Pending } from '@/work/captures';
import { useWorkspace } from '@/work/WorkspaceContext';

import { useSessionChooser } from './useSessionChooser';

function countWaiting({ paths, saving }: Pending): number {
  return saving ? 0 : paths.length;
}

/** Offers the captures that the last run left unsaved, and keeps any that are put off within reach. */
export function UnsavedCaptures(): ReactNode {
  const { captures } = useWorkspace();
  const chooseSession = useSessionChooser();
  const count = useStore(captures.pending, countWaiting);

  useEffect(() => {
    if (countWaiting(captures.pending.getState()) > 0) void chooseSession();
  }, [captures, chooseSession]);

  if (count === 0) return null;
  const save = { label: 'Save', onPress: (): void => void chooseSession() };
  return <Notice tone="caution" message={`${countOf(count, 'scanned page')} not in a session yet.`} action={save} />;
}
