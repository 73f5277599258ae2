import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { PINNED_TEXT_SCALE, Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

const TONES = { primary: 'accent', secondary: 'tint', quiet: 'tint', destructive: 'problem' } as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  /** Takes an equal share of a row. */
  grows?: boolean;
}

export function Button({ label, kind = 'primary', icon, grows, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[kind], grows && styles.grows]} {...props}>
      {icon && <Icon name={icon} tone={TONES[kind]} />}
      <Text variant="label" tone={TONES[kind]} maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, ...props }: Omit<Props, 'kind' | 'grows'> & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} style={useStyles().iconButton} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colours.accent.fill, boxShadow: colours.accentShadow },
  secondary: { backgroundColor: colours.surface, borderWidth: 1.5, borderColor: colours.rule },
  quiet: {},
  destructive: { backgroundColor: colours.problem.fill },
  grows: { flex: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
}));
