import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraDeniedScreen } from '@/features/capture/CameraDeniedScreen';
import { usePickPdf } from '@/features/pdf-import/usePickPdf';

export default function CameraDeniedRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  return <CameraDeniedScreen onImport={usePickPdf(sessionId)} />;
}
