import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PageEditorScreen } from '@/features/page-editor/PageEditorScreen';

export default function PageRoute(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return <PageEditorScreen pageId={pageId} />;
}
