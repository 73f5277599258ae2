import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { gap: space.small },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colours.rule },
  filled: { height: 6, borderRadius: radius.pill, backgroundColor: colours.accent.fill },
}));
