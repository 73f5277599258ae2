import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  canvas: '#F5F4F0',
  surface: '#FFFFFF',
  rule: '#E8E7E1',
  ink: '#111827',
  muted: '#636A77',
  scrim: 'rgba(0, 0, 0, 0.52)',
  cardBorder: '#FFFFFF',
  cardShadow: '0 3px 10px rgba(24, 24, 27, 0.06)',
  floatingShadow: '0 6px 18px rgba(24, 24, 27, 0.18)',
  accentShadow: '0 6px 16px rgba(67, 97, 238, 0.26)',
  well: { fill: '#F2F1ED', ink: '#636A77' },
  accent: { fill: '#4361EE', ink: '#FFFFFF' },
  tint: { fill: '#EEF1FD', ink: '#2A45C2' },
  good: { fill: '#E8F5EF', ink: '#0F5233' },
  caution: { fill: '#FFF8E0', ink: '#5C3D00' },
  problem: { fill: '#FEF0EF', ink: '#9B2D24' },
};

export type Colours = typeof light;
export type Tone = 'well' | 'accent' | 'tint' | 'good' | 'caution' | 'problem';

const dark: Colours = {
  canvas: '#0F0F17',
  surface: '#1A1A26',
  rule: '#2A2A40',
  ink: '#F0F0F8',
  muted: '#9090A8',
  scrim: 'rgba(0, 0, 0, 0.64)',
  cardBorder: '#2A2A40',
  cardShadow: '0 0 0 transparent',
  floatingShadow: '0 6px 18px rgba(0, 0, 0, 0.5)',
  accentShadow: '0 0 0 transparent',
  well: { fill: '#252535', ink: '#9090A8' },
  accent: { fill: '#7B74E8', ink: '#0F0F17' },
  tint: { fill: '#2A2760', ink: '#9B96F0' },
  good: { fill: '#0A2A1A', ink: '#5EFFA8' },
  caution: { fill: '#3A2A00', ink: '#FFD080' },
  problem: { fill: '#3A1A1A', ink: '#FF9B9B' },
};

export const palettes = { light, dark };

export const space = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 20, section: 24, huge: 32 } as const;
export const radius = { badge: 8, input: 12, card: 16, panel: 20, sheet: 24, pill: 999 } as const;
export const iconSize = { small: 16, regular: 22, large: 32 } as const;
export const TOUCH_TARGET = 48;
export const SLIDE_MILLISECONDS = 240;
export const DISABLED_OPACITY = 0.45;

export const typography = {
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  capitals: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
  // What the user wrote or scanned. The tall lines leave room for vowel signs above and below.
  userTitle: { fontFamily: 'DevanagariSemiBold', fontSize: 17, lineHeight: 28 },
  userText: { fontFamily: 'Devanagari', fontSize: 17, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColours(): Colours {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each colour scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = { light: StyleSheet.create<Styles>(build(light)), dark: StyleSheet.create<Styles>(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
