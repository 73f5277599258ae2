import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SLIDE_MILLISECONDS } from '../theme';

export type CloseSheet<Answer> = (answer?: Answer) => void;

/** Shows a sheet above any that are open. Resolves with its answer, or with undefined if it was dismissed. */
export type OpenSheet = <Answer = void>(
  render: (close: CloseSheet<Answer>) => ReactNode,
) => Promise<Answer | undefined>;

interface Props {
  interceptBack(onBack: () => void): () => void;
  children: ReactNode;
}

interface Layer {
  key: number;
  content: ReactNode;
  isOpen: boolean;
}

const OpenSheetContext = createContext<OpenSheet | null>(null);
const LayerContext = createContext<LayerState | null>(null);

interface LayerState extends Pick<Props, 'interceptBack'> {
  isOpen: boolean;
  isOnTop: boolean;
}

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet needs a SheetProvider above it.');
  return openSheet;
}

export function useSheetLayer(): LayerState {
  const layer = use(LayerContext);
  if (!layer) throw new Error('A Sheet is shown through useOpenSheet.');
  return layer;
}

/**
 * Sheets are views above the screens rather than native modals. iOS refuses to present one modal while another is
 * leaving, and ours come straight before and after the scanner and the pickers.
 */
export function SheetProvider({ interceptBack, children }: Props): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const lastKey = useRef(0);

  const openSheet = useCallback<OpenSheet>(
    (render) =>
      new Promise((resolve) => {
        const key = ++lastKey.current;
        const content = render((answer) => {
          Keyboard.dismiss();
          setLayers((all) => all.map((layer) => (layer.key === key ? { ...layer, isOpen: false } : layer)));
          setTimeout(() => setLayers((all) => all.filter((layer) => layer.key !== key)), SLIDE_MILLISECONDS);
          resolve(answer);
        });
        Keyboard.dismiss();
        setLayers((all) => [...all, { key, content, isOpen: true }]);
      }),
    [],
  );

  const top = layers.findLast((layer) => layer.isOpen);
  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={top !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {layers.map(({ key, content, isOpen }) => (
        <View key={key} aria-hidden={key !== top?.key} style={[styles.layer, !isOpen && styles.leaving]}>
          <LayerContext value={{ isOpen, isOnTop: key === top?.key, interceptBack }}>{content}</LayerContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
});
