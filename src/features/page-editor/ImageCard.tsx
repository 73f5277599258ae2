import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IMAGE_MISSING, type PageSummary } from '@/domain/page';
import { scaled, type Size } from '@/domain/size';
import { Card } from '@/ui/Card';
import { radius, themedStyles } from '@/ui/theme';
import { useWorkspace } from '@/work/WorkspaceContext';

const LARGEST_ZOOM = 6;

/** Fills the frame's width and starts at the top, so that the print can be read beside its text. */
function ZoomablePage({ page, frame }: { page: PageSummary; frame: Size }): ReactNode {
  const { files } = useWorkspace();
  const zoom = useRef<ResumableZoomRefType>(null);
  const size = scaled(page, frame.width / page.width);
  const top = { scale: 1, translateX: 0, translateY: Math.max(0, size.height - frame.height) / 2 };
  return (
    <ResumableZoom ref={zoom} maxScale={LARGEST_ZOOM} extendGestures>
      <Image
        accessible
        accessibilityLabel={`Image of page ${page.position + 1}. Pinch to zoom.`}
        source={{ uri: files.documentUri(page.imagePath) }}
        cachePolicy="none"
        allowDownscaling={false}
        onLoad={() => zoom.current?.setTransformState(top, false)}
        style={size}
      />
    </ResumableZoom>
  );
}

export function ImageCard({ page, isCompact }: { page: PageSummary; isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size | null>(null);
  if (page.ocrError === IMAGE_MISSING) return null;

  return (
    <Card style={isCompact ? styles.compact : styles.roomy}>
      <View
        style={[StyleSheet.absoluteFill, styles.frame]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {frame && <ZoomablePage page={page} frame={frame} />}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  roomy: { flex: 1 },
  compact: { flex: 0.5 },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colours.rule },
}));
