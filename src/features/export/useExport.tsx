import type { Session } from '@/domain/session';
import { useOpenSheet } from '@/ui/sheets/SheetProvider';
import { useToasts } from '@/ui/Toast';
import { useWorkspace } from '@/work/WorkspaceContext';

import { ExportSheet } from './ExportSheet';

export function useExport(): (session: Session) => void {
  const { exporter } = useWorkspace();
  const openSheet = useOpenSheet();
  const { attempt } = useToasts();
  return (session) => {
    void attempt("The pages couldn't be checked", () => exporter.prepare(session));
    void openSheet((close) => <ExportSheet session={session} close={close} />);
  };
}
