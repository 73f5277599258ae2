import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { iconSize, radius, useColours, type Tone } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
}

export function Icon({ name, size = 'regular', tone }: Props): ReactNode {
  const colours = useColours();
  return <Feather aria-hidden name={name} size={iconSize[size]} color={tone ? colours[tone].ink : colours.ink} />;
}

const TILES = {
  small: { width: 30, height: 30, borderRadius: radius.badge },
  regular: { width: 44, height: 44, borderRadius: radius.input },
  large: { width: 72, height: 72, borderRadius: radius.panel },
};
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

export function IconTile({ name, size = 'regular', tone = 'tint' }: Props): ReactNode {
  const backgroundColor = useColours()[tone].fill;
  return (
    <View style={[TILES[size], CENTRED, { backgroundColor }]}>
      <Icon name={name} size={size} tone={tone} />
    </View>
  );
}
