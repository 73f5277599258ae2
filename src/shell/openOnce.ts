import type { Services } from '@/domain/services';
import { openWorkspace, reopenWorkspace, type Workspace } from '@/work/workspace';

/**
 * Android mounts the app again whenever it recreates its window, while the old queue is still at work. So every mount
 * gets the same workspace, and only a failure is tried again.
 */
export function openOnce(services: Services): () => Promise<Workspace> {
  let opening: Promise<Workspace> | null = null;
  return () => {
    if (opening) return opening.then(reopenWorkspace);
    opening = openWorkspace(services).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  };
}
