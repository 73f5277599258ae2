import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** A capital heading over a bordered group, with a rule between its children. */
export function RowGroup({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="capitals" tone="muted">
        {heading}
      </Text>
      <View style={styles.group}>
        {Children.map(children, (child, index) => (
          <View style={[styles.cell, index > 0 && styles.ruled]}>{child}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { gap: space.small },
  group: { backgroundColor: colours.surface, borderRadius: radius.input, borderWidth: 1, borderColor: colours.rule },
  cell: { padding: space.medium, gap: space.medium },
  ruled: { borderTopWidth: 1, borderTopColor: colours.rule },
}));
