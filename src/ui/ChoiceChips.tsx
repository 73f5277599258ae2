import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  choices: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {(Object.keys(choices) as Value[]).map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-label={choices[choice]}
          aria-checked={choice === value}
          disabled={disabled}
          onPress={() => onChange(choice)}
          style={[styles.chip, choice === value && styles.chosen]}
        >
          {choice === value && <Icon name="check" size="small" tone="tint" />}
          <Text tone={choice === value ? 'tint' : undefined}>{choices[choice]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colours.rule,
  },
  chosen: { backgroundColor: colours.tint.fill, borderColor: colours.accent.fill },
}));
