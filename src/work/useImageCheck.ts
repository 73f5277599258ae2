import { useEffect } from 'react';

import type { PageSummary } from '@/domain/page';

import { checkImage } from './pageImages';
import { useWorkspace } from './WorkspaceContext';

/** Marks a page on screen as "Image missing" if its file is gone. */
export function useImageCheck(page: PageSummary): void {
  const workspace = useWorkspace();
  useEffect(() => {
    checkImage(workspace, page).catch((error: unknown) => console.warn('A page could not be checked.', error));
  }, [workspace, page]);
}
