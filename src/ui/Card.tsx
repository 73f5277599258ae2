import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, themedStyles } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.cardBorder,
    boxShadow: colours.cardShadow,
  },
}));
