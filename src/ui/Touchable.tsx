import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { feelLongPress } from './haptics';
import { DISABLED_OPACITY, TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: big enough for a thumb, with a role, and visibly pressed or disabled. */
export function Touchable({ style, disabled, onLongPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onLongPress={
        onLongPress &&
        ((event) => {
          feelLongPress();
          onLongPress(event);
        })
      }
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
