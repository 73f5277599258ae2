import { useState, type ReactNode } from 'react';
import type { InputModeOptions } from 'react-native';

import { Button } from '../Button';
import { Field } from '../Field';
import { Sheet, SheetBody } from './Sheet';
import type { CloseSheet } from './SheetProvider';

export interface Prompt {
  title: string;
  label: string;
  initialValue: string;
  inputMode?: InputModeOptions;
  submitLabel: string;
  errorIn(typed: string): string | null;
}

export function PromptSheet({
  title,
  initialValue,
  submitLabel,
  errorIn,
  close,
  ...field
}: Prompt & { close: CloseSheet<string> }): ReactNode {
  const [typed, setTyped] = useState(initialValue);
  const error = errorIn(typed);

  function submit(): void {
    if (!error) close(typed);
  }

  return (
    <Sheet title={title} onDismiss={close}>
      <SheetBody>
        <Field
          {...field}
          value={typed}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          autoFocus
          selectTextOnFocus
        />
        <Button label={submitLabel} onPress={submit} />
      </SheetBody>
    </Sheet>
  );
}
