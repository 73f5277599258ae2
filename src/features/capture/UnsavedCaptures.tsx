import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { countOf } from '@/domain/wording';
import { Notice } from '@/ui/Notice';
import { useWorkspace } from '@/work/WorkspaceContext';

import { useIsPutOff, useSessionChooser } from './useSessionChooser';

/** Offers the captures that the last run left unsaved, and keeps any that are put off within reach. */
export function UnsavedCaptures(): ReactNode {
  const { captures } = useWorkspace();
  const chooseSession = useSessionChooser();
  const isPutOff = useIsPutOff();
  const count = useStore(captures.pending, ({ paths }) => paths.length);

  useEffect(() => {
    if (captures.paths.length > 0) void chooseSession();
  }, [captures, chooseSession]);

  if (!isPutOff || count === 0) return null;
  const save = { label: 'Save', onPress: (): void => void chooseSession() };
  return <Notice tone="caution" message={`${countOf(count, 'scanned page')} not in a session yet.`} action={save} />;
}
