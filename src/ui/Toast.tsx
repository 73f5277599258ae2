import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

const MILLISECONDS_SHOWN = { good: 2600, problem: 6000 };

interface Toast {
  tone: keyof typeof MILLISECONDS_SHOWN;
  message: string;
}

interface Toasts {
  show(message: string): void;
  /** Runs something that the user asked for. If it fails, shows why, or else `failure`. Returns whether it worked. */
  attempt(failure: string, work: () => Promise<unknown>): Promise<boolean>;
}

const ToastContext = createContext<Toasts | null>(null);

export function useToasts(): Toasts {
  const toasts = use(ToastContext);
  if (!toasts) throw new Error('useToasts needs a ToastProvider above it.');
  return toasts;
}

interface Props {
  explain(error: unknown, fallback: string): string;
  children: ReactNode;
}

export function ToastProvider({ explain, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const toasts = useMemo<Toasts>(
    () => ({
      show: (message) => setToast({ tone: 'good', message }),
      async attempt(failure, work) {
        try {
          await work();
          return true;
        } catch (error) {
          setToast({ tone: 'problem', message: explain(error, failure) });
          return false;
        }
      },
    }),
    [explain],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), MILLISECONDS_SHOWN[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, styles[toast.tone], { top: top + space.medium }]}>
          <Icon name={toast.tone === 'good' ? 'check' : 'alert-circle'} size="small" tone={toast.tone} />
          <Text variant="label" tone={toast.tone} style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colours) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    borderRadius: radius.panel,
    boxShadow: colours.floatingShadow,
    pointerEvents: 'none',
  },
  good: { backgroundColor: colours.good.fill },
  problem: { backgroundColor: colours.problem.fill },
  message: { flexShrink: 1 },
}));
