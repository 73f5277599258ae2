import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { IMAGE_MISSING, type PageSummary } from '@/domain/page';
import type { Size } from '@/domain/size';
import { Card } from '@/ui/Card';
import { radius, themedStyles } from '@/ui/theme';
import { useWorkspace } from '@/work/WorkspaceContext';

const LARGEST_ZOOM = 10;

export function ImageCard({ page, isCompact }: { page: PageSummary; isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const { files } = useWorkspace();
  const [frame, setFrame] = useState<Size | null>(null);
  if (page.ocrError === IMAGE_MISSING) return null;

  return (
    <Card style={isCompact ? styles.compact : styles.roomy}>
      <View
        style={[StyleSheet.absoluteFill, styles.frame]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {frame && (
          <ResumableZoom maxScale={LARGEST_ZOOM} extendGestures>
            <Image
              accessible
              accessibilityLabel={`Image of page ${page.position + 1}. Pinch to zoom.`}
              source={{ uri: files.documentUri(page.imagePath) }}
              cachePolicy="none"
              allowDownscaling={false}
              style={fitContainer(page.width / page.height, frame)}
            />
          </ResumableZoom>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  roomy: { flex: 1 },
  compact: { flex: 0.5 },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colours.rule },
}));
