import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { typography, useColours, type Tone } from './theme';

/** For text in pinned bars, which would otherwise crowd out the content at the largest system sizes. */
export const PINNED_TEXT_SCALE = 1.4;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone | 'muted';
}

export function Text({ variant = 'body', tone, style, ...props }: Props): ReactNode {
  const colours = useColours();
  const toned = tone === 'muted' ? colours.muted : tone && colours[tone].ink;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: toned ?? colours.ink }, style]}
    />
  );
}
