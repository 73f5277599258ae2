import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { IconTile, type IconName } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { PromptSheet, type Prompt } from './PromptSheet';
import { Sheet, SheetBody } from './Sheet';
import { useOpenSheet, type CloseSheet } from './SheetProvider';

interface Action {
  label: string;
  onPress(): void;
}

export interface MenuItem extends Action {
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface Menu {
  title: string;
  isUserTitle?: boolean;
  items: MenuItem[];
  /** A lesser choice, under the others. */
  aside?: Action;
}

interface Message {
  title: string;
  message: string;
}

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

function MenuSheet({ items, aside, close, ...heading }: Menu & { close: CloseSheet<Action> }): ReactNode {
  return (
    <Sheet {...heading} onDismiss={close}>
      <SheetBody>
        <View>
          {items.map((item) => {
            const { icon, label, detail, isDestructive, disabled } = item;
            const tone = isDestructive ? 'problem' : undefined;
            const tile = <IconTile name={icon} tone={tone} size={detail ? 'regular' : 'small'} />;
            return (
              <Touchable
                key={label}
                aria-label={label}
                accessibilityHint={detail}
                disabled={disabled}
                onPress={() => close(item)}
                style={styles.item}
              >
                <Row leading={tile} title={label} detail={detail} tone={tone} />
              </Touchable>
            );
          })}
        </View>
        {aside && <Button kind="quiet" label={aside.label} onPress={() => close(aside)} />}
      </SheetBody>
    </Sheet>
  );
}

function MessageSheet({
  title,
  message,
  close,
  children,
}: Message & { close(): void; children: ReactNode }): ReactNode {
  return (
    <Sheet title={title} onDismiss={close}>
      <SheetBody>
        <Text style={styles.message}>{message}</Text>
        {children}
      </SheetBody>
    </Sheet>
  );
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

const styles = StyleSheet.create({
  item: { justifyContent: 'center', paddingVertical: space.small },
  message: { marginBottom: space.small },
});
