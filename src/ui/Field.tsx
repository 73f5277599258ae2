import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET, typography, useColours } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** A bare input in the Devanagari font. Whatever holds it draws the frame. */
export function Input({ style, ...props }: TextInputProps): ReactNode {
  const colours = useColours();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colours.muted}
      cursorColor={colours.accent.fill}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Takes an equal share of a row. */
  grows?: boolean;
}

export function Field({ label, error, grows, ...props }: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, grows && styles.grows]}>
      <Text variant="capitals" tone="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.wrong]}
        {...props}
      />
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: Pick<Props, 'error'>): ReactNode {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="caption" tone="problem">
      {error}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    ...typography.userText,
    color: colours.ink,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: space.small },
  grows: { flex: 1 },
  frame: {
    paddingHorizontal: space.medium,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colours.rule,
    backgroundColor: colours.well.fill,
  },
  focused: { borderColor: colours.accent.fill },
  wrong: { borderColor: colours.problem.ink },
}));
