import type { ReactNode } from 'react';

import { UnsavedCaptures } from '@/features/capture/UnsavedCaptures';
import { useAddPages } from '@/features/capture/useAddPages';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { usePickPdf } from '@/features/pdf-import/usePickPdf';
import { ReadingStatus } from '@/features/reading/ReadingStatus';
import { SearchResults } from '@/features/search/SearchResults';

export default function LibraryRoute(): ReactNode {
  const importPdf = usePickPdf();
  const { scan, showChoices } = useAddPages({ importPdf });
  return (
    <LibraryScreen
      onNew={showChoices}
      onScan={scan}
      onImport={importPdf}
      notice={<UnsavedCaptures />}
      readingStatus={<ReadingStatus />}
      renderSearch={(query) => <SearchResults query={query} />}
    />
  );
}
