import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAddPages } from '@/features/capture/useAddPages';
import { useExport } from '@/features/export/useExport';
import { usePickPdf } from '@/features/pdf-import/usePickPdf';
import { ReadingStatus } from '@/features/reading/ReadingStatus';
import { SessionScreen } from '@/features/session/SessionScreen';

export default function SessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { showChoices } = useAddPages({ sessionId, importPdf: usePickPdf(sessionId) });
  return (
    <SessionScreen
      sessionId={sessionId}
      readingStatus={<ReadingStatus />}
      onAddPages={showChoices}
      onExport={useExport()}
    />
  );
}
