import { useMemo } from 'react';

import { Button } from '../Button';
import { MenuSheet, type Action, type Menu } from './MenuSheet';
import { MessageSheet, type Message } from './MessageSheet';
import { PromptSheet, type Prompt } from './PromptSheet';
import { useOpenSheet } from './SheetProvider';

interface Question extends Message {
  confirmLabel: string;
  /** Confirming loses nothing, so its button is no warning. */
  isHarmless?: boolean;
  cancelLabel?: string;
}

interface Dialogs {
  showMenu(menu: Menu): void;
  inform(message: Message): Promise<void>;
  confirm(question: Question): Promise<boolean>;
  /** Resolves with what was typed, once it passes the prompt's check. */
  prompt(prompt: Prompt): Promise<string | undefined>;
}

/** The everyday sheets, each as one call. */
export function useDialogs(): Dialogs {
  const openSheet = useOpenSheet();
  return useMemo<Dialogs>(
    () => ({
      async showMenu(menu) {
        const chosen = await openSheet<Action>((close) => <MenuSheet {...menu} close={close} />);
        chosen?.onPress();
      },

      inform: (message) =>
        openSheet((close) => (
          <MessageSheet {...message} close={close}>
            <Button label="OK" onPress={() => close()} />
          </MessageSheet>
        )),

      async confirm({ confirmLabel, cancelLabel = 'Cancel', isHarmless, ...message }) {
        const answer = await openSheet<boolean>((close) => (
          <MessageSheet {...message} close={close}>
            <Button kind={isHarmless ? 'primary' : 'destructive'} label={confirmLabel} onPress={() => close(true)} />
            <Button kind="secondary" label={cancelLabel} onPress={() => close(false)} />
          </MessageSheet>
        ));
        return answer === true;
      },

      prompt: (prompt) => openSheet<string>((close) => <PromptSheet {...prompt} close={close} />),
    }),
    [openSheet],
  );
}
