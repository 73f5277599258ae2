import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { radius, themedStyles } from './theme';

interface Props {
  uri: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Never cached on disk, where a copy would outlive its deleted page. */
export function Thumbnail({ uri, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.inRow]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="file" tone="well" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.well.fill,
  },
  inRow: { width: 52, height: 70 },
}));
